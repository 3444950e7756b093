import { hide } from 'expo-splash-screen';
import { AppState } from 'react-native';
import { lifecycle } from '../lifecycle';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

function changesHeard([initialState, ...laterStates]) {
  const heard = [];
  AppState.currentState = initialState;
  lifecycle.onForegroundChange((inForeground) => heard.push(inForeground));
  const [, onChange] = AppState.addEventListener.mock.lastCall;
  laterStates.forEach((state) => onChange(state));
  return heard;
}

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
  ['unknown', false],
])('an app that is %s is in the foreground: %s', (state, inForeground) => {
  AppState.currentState = state;

  expect(lifecycle.isInForeground()).toBe(inForeground);
});

test('locking and unlocking the phone are heard once each', () => {
  expect(changesHeard(['active', 'inactive', 'background', 'active'])).toEqual([false, true]);
});

test('a launch that begins inactive is heard when it becomes active', () => {
  expect(changesHeard(['inactive', 'active'])).toEqual([true]);
});

test('the splash can be hidden', () => {
  lifecycle.hideSplash();

  expect(hide).toHaveBeenCalledTimes(1);
});
