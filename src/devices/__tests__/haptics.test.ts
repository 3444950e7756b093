import { notificationAsync } from 'expo-haptics';
import { Vibration } from 'react-native';
import { haptics } from '../haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});

beforeEach(() => jest.clearAllMocks());

test.each([
  ['oneMinute', 'warning'],
  ['finish', 'success'],
  ['missed', 'error'],
])('the %s cue has the %s haptic', async (kind, feedback) => {
  await haptics.pulse(kind);

  expect(notificationAsync).toHaveBeenCalledWith(feedback);
});

test.each(['bell', 'finish', 'missed'])('the %s cue vibrates after its haptic', async (kind) => {
  const pulse = haptics.pulse(kind);
  expect(vibrate).not.toHaveBeenCalled();

  await pulse;

  expect(vibrate).toHaveBeenCalledTimes(1);
});

test('a whistle does not vibrate', async () => {
  await haptics.pulse('threeMinutes');

  expect(vibrate).not.toHaveBeenCalled();
});

test('the bell vibrates even when its haptic fails', async () => {
  notificationAsync.mockRejectedValueOnce(new Error('No haptic engine'));

  await haptics.pulse('bell').catch(() => {});

  expect(vibrate).toHaveBeenCalledTimes(1);
});
