import { Platform } from 'react-native';
import { clock } from '../clock';

const NOON = Date.UTC(2027, 0, 7, 12);
const HOUR_MS = 3_600_000;

const mockWakeAfter = jest.fn();

jest.mock('expo', () => ({
  requireNativeModule: (name) => ({ WakeUp: { wakeAfter: mockWakeAfter } })[name],
}));

const pass = (ms) => jest.advanceTimersByTimeAsync(ms);
const stepWallClock = (ms) => jest.setSystemTime(Date.now() + ms);

function wakeAt(at) {
  const wokenAt = [];
  const cancel = clock.wakeAt(at, () => wokenAt.push(clock.now()));
  return { wokenAt, cancel };
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOON });
  const nativeTimer = setTimeout;
  mockWakeAfter.mockReset();
  mockWakeAfter.mockImplementation((delayMs) => new Promise((wake) => nativeTimer(wake, delayMs)));
});

afterEach(() => jest.useRealTimers());

test('a wake-up an hour away comes once, at its instant', async () => {
  const { wokenAt } = wakeAt(NOON + HOUR_MS);

  await pass(2 * HOUR_MS);

  expect(wokenAt).toEqual([NOON + HOUR_MS]);
});

test('an overdue wake-up comes at once, but not from inside the call', async () => {
  const { wokenAt } = wakeAt(NOON - 1000);
  expect(wokenAt).toEqual([]);

  await pass(0);

  expect(wokenAt).toEqual([NOON]);
});

test('a wake-up is not early when the clock steps back', async () => {
  const { wokenAt } = wakeAt(NOON + 3000);

  stepWallClock(-5000);
  await pass(60_000);

  expect(wokenAt).toEqual([NOON + 3000]);
});

test('a distant wake-up is not late when the clock steps forward', async () => {
  const { wokenAt } = wakeAt(NOON + HOUR_MS);

  stepWallClock(5000);
  await pass(HOUR_MS);

  expect(wokenAt).toEqual([NOON + HOUR_MS]);
});

test('a wake-up cancelled half-way never comes', async () => {
  const { wokenAt, cancel } = wakeAt(NOON + HOUR_MS);
  await pass(HOUR_MS / 2);

  cancel();
  await pass(HOUR_MS);

  expect(wokenAt).toEqual([]);
});

test('a cancelled wake-up leaves no timer after eleven seconds', async () => {
  wakeAt(NOON + HOUR_MS).cancel();

  await pass(11_000);

  expect(jest.getTimerCount()).toBe(0);
});

test('cancelling one wake-up leaves another for the same instant', async () => {
  const kept = wakeAt(NOON + 1000);

  wakeAt(NOON + 1000).cancel();
  await pass(1000);

  expect(kept.wokenAt).toEqual([NOON + 1000]);
});

test('the offset is positive east of Greenwich', () => {
  jest.useRealTimers();
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValueOnce(-345);

  expect(clock.utcOffsetMs(NOON)).toBe(5.75 * HOUR_MS);
});

if (Platform.OS === 'android') {
  const fail = () => Promise.reject(new Error('The context was lost'));
  const neverAnswer = () => new Promise(() => {});

  beforeEach(() => void jest.spyOn(console, 'warn').mockImplementation(() => {}));

  describe('with the screen off, where JS timers stop,', () => {
    beforeEach(() => void jest.spyOn(globalThis, 'setTimeout').mockReturnValue(0));
    afterEach(() => setTimeout.mockRestore());

    test('a wake-up comes at its instant', async () => {
      const { wokenAt } = wakeAt(NOON + 60_000);

      await pass(60_000);

      expect(wokenAt).toEqual([NOON + 60_000]);
    });

    test.each([
      ['fails', fail],
      ['never answers', neverAnswer],
    ])('a wake-up whose native call %s comes 100 ms late', async (_, fault) => {
      mockWakeAfter.mockImplementationOnce(fault);
      const { wokenAt } = wakeAt(NOON + 5000);

      await pass(60_000);

      expect(wokenAt).toEqual([NOON + 5100]);
    });

    test('a wake-up whose spare call fails too comes with the next one', async () => {
      mockWakeAfter.mockImplementationOnce(fail).mockImplementationOnce(fail);
      const { wokenAt } = wakeAt(NOON + 5000);

      wakeAt(NOON + 8000);
      await pass(60_000);

      expect(wokenAt).toEqual([NOON + 8000]);
    });

    test('a native timer that always fails is not asked over and over', async () => {
      mockWakeAfter.mockImplementation(fail);
      const { cancel } = wakeAt(NOON + 5000);

      await pass(60_000);
      cancel();

      expect(mockWakeAfter).toHaveBeenCalledTimes(2);
    });
  });

  test('with the screen on, a wake-up comes though the native timer always fails', async () => {
    mockWakeAfter.mockImplementation(fail);
    const { wokenAt } = wakeAt(NOON + 5000);

    await pass(60_000);

    expect(wokenAt).toEqual([NOON + 5100]);
  });

  test('the native timer is given whole milliseconds', () => {
    wakeAt(NOON + 16.4);

    expect(mockWakeAfter).toHaveBeenCalledWith(17);
  });
} else {
  test('iOS never reaches for the Android module', async () => {
    wakeAt(NOON + 1000);

    await pass(1000);

    expect(mockWakeAfter).not.toHaveBeenCalled();
  });
}
