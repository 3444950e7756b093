import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { location } from '../location';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  startLocationUpdatesAsync: jest.fn(),
}));

const COORDS = {
  latitude: 35.6,
  longitude: -86.3,
  accuracy: 5,
  speed: 2.5,
  altitude: 260,
  altitudeAccuracy: 3,
};

const listener = { onFixes: jest.fn(), onError: jest.fn() };

function deliver(event) {
  const [, task] = defineTask.mock.lastCall;
  return task({ data: null, error: null, ...event });
}

async function fixFrom({ timestamp = 1000, ...coords }) {
  await deliver({ data: { locations: [{ timestamp, coords: { ...COORDS, ...coords } }] } });
  const [[fix]] = listener.onFixes.mock.lastCall;
  return fix;
}

beforeEach(() => {
  jest.resetAllMocks();
  location.listen(listener);
});

describe('tracking', () => {
  test('starts with the options that keep fixes coming in a pocket and through a rest', async () => {
    await location.start();

    const [, options] = Location.startLocationUpdatesAsync.mock.lastCall;
    expect(options).toEqual(
      Platform.select({
        ios: {
          accuracy: Location.Accuracy.Highest,
          activityType: Location.ActivityType.Fitness,
          pausesUpdatesAutomatically: false,
          showsBackgroundLocationIndicator: true,
        },
        android: {
          accuracy: Location.Accuracy.BestForNavigation,
          timeInterval: 1000,
          distanceInterval: 0,
          deferredUpdatesInterval: 5000,
          foregroundService: {
            notificationTitle: 'Race in progress',
            notificationBody: 'Loneyard is measuring your yards and will ring each bell.',
            killServiceOnDestroy: false,
          },
        },
      }),
    );
  });
});

describe('a delivery', () => {
  // On Android the first one never ends.
  beforeAll(() => {
    location.listen(listener);
    void deliver({ error: {} });
  });

  test('becomes fixes', async () => {
    expect(await fixFrom({})).toEqual({
      t: 1000,
      lat: 35.6,
      lon: -86.3,
      accuracyM: 5,
      speedMps: 2.5,
      altitudeM: 260,
    });
  });

  test('stamped a fraction before the cutoff stays before it', async () => {
    expect(await fixFrom({ timestamp: 3_599_999.7 })).toMatchObject({ t: 3_599_999 });
  });

  test.each([
    [{ accuracy: -1 }, 'accuracyM'],
    [{ accuracy: 0 }, 'accuracyM'],
    [{ speed: -1 }, 'speedMps'],
    [{ altitudeAccuracy: -1 }, 'altitudeM'],
    [{ altitude: 0, altitudeAccuracy: 0 }, 'altitudeM'],
  ])('with %j has an unknown %s', async (coords, field) => {
    expect(await fixFrom(coords)).toMatchObject({ [field]: null });
  });

  test('keeps a speed of 0, which may mean standing', async () => {
    expect(await fixFrom({ speed: 0 })).toMatchObject({ speedMps: 0 });
  });

  test('is not finished until its fixes are written', async () => {
    listener.onFixes.mockReturnValue(new Promise(() => {}));
    const finished = jest.fn();

    fixFrom({}).then(finished);
    await new Promise(setImmediate);

    expect(finished).not.toHaveBeenCalled();
  });

  test('of an error with no data is reported', async () => {
    await deliver({ error: { code: 1, message: 'Denied' } });

    expect(listener.onError).toHaveBeenCalledTimes(1);
  });
});
