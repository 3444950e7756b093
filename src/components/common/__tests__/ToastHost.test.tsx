import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';
import ToastHost from '../ToastHost';

beforeEach(() => {
  jest.useFakeTimers();
  render(<ToastHost>{null}</ToastHost>);
  act(() => Toast.show({ type: 'success', text1: 'Format saved' }));
  fireEvent(screen.getByText('Format saved'), 'layout', {
    nativeEvent: { layout: { height: 54 } },
  });
});

afterEach(() => jest.useRealTimers());

test('the screens move down by the height of a toast, so that it covers no control', () => {
  expect(screen.getByTestId('under-toast')).toHaveStyle({ paddingTop: 54 });
});

test('the screens get their room back when the toast has gone', () => {
  act(() => jest.advanceTimersByTime(5000));

  expect(screen.getByTestId('under-toast')).toHaveStyle({ paddingTop: 0 });
});
