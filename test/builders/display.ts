import { Dimensions } from 'react-native';

export function setDisplay({ width = 390, height = 844, fontScale = 1 } = {}) {
  const size = { width, height, fontScale, scale: 3 };
  Dimensions.set({ window: size, screen: size });
}
