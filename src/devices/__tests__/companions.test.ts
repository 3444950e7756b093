import { Platform } from 'react-native';
import { apple } from './fakeAppleModules';
import { native } from './fakeNotifeeModule';
import { health } from '../health';
import { liveActivities } from '../liveActivities';
import { ongoingNotification } from '../ongoingNotification';
import { watch } from '../watch';
import { AndroidImportance, AndroidVisibility } from '../notificationLibrary';

const lockScreen = Platform.OS === 'ios' ? liveActivities : ongoingNotification;

const BELL_AT = Date.parse('2027-01-09T09:00:00Z');
const FACE = {
  title: 'Yard 2',
  caption: 'Time left',
  countdownTo: BELL_AT,
  distance: '1 km to go',
};
const GLANCE = { current: FACE, afterBell: null };

beforeEach(() => jest.clearAllMocks());

function onIos() {
  test('an activity starts from its attributes and its glance, as JSON', async () => {
    const attributes = { raceId: 'race', startedAt: BELL_AT };

    await lockScreen.start(attributes, GLANCE);

    const sent = apple.RaceActivity.start.mock.lastCall.map((json) => JSON.parse(json));
    expect(sent).toEqual([attributes, GLANCE]);
  });

  test('an activity is updated by its id', async () => {
    await lockScreen.update('activity', GLANCE);

    expect(apple.RaceActivity.update).toHaveBeenCalledWith('activity', JSON.stringify(GLANCE));
  });

  test('an activity is ended by its id', async () => {
    await lockScreen.end('activity');

    expect(apple.RaceActivity.end).toHaveBeenCalledWith('activity');
  });

  test('the activities on show are read from JSON', async () => {
    apple.RaceActivity.list.mockResolvedValue('[{"id":"activity","isLive":true}]');

    expect(await lockScreen.list()).toEqual([{ id: 'activity', isLive: true }]);
  });

  test('the watch is sent one JSON string', async () => {
    await watch.send({ sequence: 1, glance: null });

    expect(apple.WatchLink.send).toHaveBeenCalledWith('{"sequence":1,"glance":null}');
  });

  test('Health is available where HealthKit says so', () => {
    expect(health.isAvailable).toBe(true);
  });

  test.each([true, false])("the runner's answer to Health comes back: %s", async (answer) => {
    apple.HealthWorkout.requestAccess.mockResolvedValue(answer);

    expect(await health.requestAccess()).toBe(answer);
  });

  test.each(['begin', 'addYard'])("Health's %s is sent JSON", async (call) => {
    await health[call]({ startAt: 1000 });

    expect(apple.HealthWorkout[call]).toHaveBeenCalledWith('{"startAt":1000}');
  });

  test.each(['finish', 'discard'])("a failure of Health's %s reaches the caller", async (call) => {
    apple.HealthWorkout[call].mockRejectedValueOnce(new Error('Health is locked'));

    await expect(health[call]()).rejects.toThrow('Health is locked');
  });
}

function onAndroid() {
  async function show(face) {
    await lockScreen.show(face, 62_000);
    return native.displayNotification.mock.lastCall[0];
  }

  test('there is no Health', () => {
    expect(health.isAvailable).toBe(false);
  });

  test('an update for the watch goes nowhere, with no error', async () => {
    await expect(watch.send({ sequence: 1 })).resolves.toBeUndefined();
  });

  test('the race is an ongoing notification that counts down on the lock screen', async () => {
    expect(await show(FACE)).toMatchObject({
      title: 'Yard 2',
      subtitle: 'Time left',
      body: '1 km to go',
      android: {
        ongoing: true,
        autoCancel: false,
        visibility: AndroidVisibility.PUBLIC,
        showChronometer: true,
        chronometerDirection: 'down',
        timestamp: BELL_AT,
        timeoutAfter: 62_000,
      },
    });
  });

  test('its channel neither sounds, vibrates nor pops up', async () => {
    await show(FACE);

    const [channel] = native.createChannel.mock.lastCall;
    expect(channel).toMatchObject({ vibration: false, importance: AndroidImportance.DEFAULT });
    expect(channel.sound).toBeUndefined();
  });

  test('a face with no countdown has no chronometer', async () => {
    const { android } = await show({ ...FACE, countdownTo: null });

    expect(android.showChronometer).toBe(false);
  });

  test('hiding it removes that notification alone', async () => {
    const { id } = await show(FACE);

    await lockScreen.hide();

    expect(native.cancelAllNotificationsWithIds.mock.lastCall[0]).toEqual([id]);
  });
}

describe(`on ${Platform.OS}`, Platform.select({ ios: onIos, android: onAndroid }));
