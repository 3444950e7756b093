import { useWindowDimensions } from 'react-native';

/** Whether the runner's text is so large that things side by side must stack. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale >= 1.3;
}
