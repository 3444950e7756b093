import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import Tappable from '../Tappable';

test('a disabled row is not faded, since its words say why it is disabled', () => {
  render(<Tappable label="Delete all data" disabled />);

  expect(StyleSheet.flatten(screen.getByRole('button').props.style)).not.toHaveProperty('opacity');
});
