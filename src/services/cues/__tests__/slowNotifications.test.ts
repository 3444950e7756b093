import { aFormat } from '../../../../test/builders/records';
import { launchPhone, muteWarnings, startRace } from '../../../../test/builders/testRace';

muteWarnings();

const never = () => new Promise(() => {});

/** The call takes effect, and answers, only after a while. */
function delayed(race, delayMs, call) {
  return async (...args) => {
    await new Promise((resolve) => race.clock.wakeAt(race.clock.now() + delayMs, resolve));
    return call(...args);
  };
}

test('at 500 ms a call, each cue sounds once', async () => {
  const race = await launchPhone();
  const { notifications } = race.devices;
  for (const name of ['book', 'cancel'])
    notifications[name] = delayed(race, 500, notifications[name]);

  await race.start(aFormat());
  await race.waitUntil('0:30');

  expect(race.phone.log.heard.map(({ by }) => by)).toEqual(Array(5).fill('audio'));
});

test('a booking that never answers holds up no other', async () => {
  const race = await launchPhone();
  jest.spyOn(race.devices.notifications, 'book').mockImplementationOnce(never);

  await race.start(aFormat());

  expect(race.phone.notifications.pending()).toHaveLength(19);
});

test.each([
  ['never answers', never],
  ['is refused', () => Promise.reject(new Error('refused'))],
])('a booking that %s is made again', async (_fault, fault) => {
  const race = await launchPhone();
  jest.spyOn(race.devices.notifications, 'book').mockImplementationOnce(fault);
  await race.start(aFormat());
  await race.waitUntil('-3:45');

  race.kill();
  await race.waitUntil('-2:45');

  expect(race.heard('threeMinutes')).toEqual(['-3:00 threeMinutes by notification']);
});

test('a booking that is always refused is tried under ten times in ten minutes', async () => {
  const race = await launchPhone();
  const book = jest
    .spyOn(race.devices.notifications, 'book')
    .mockRejectedValue(new Error('refused'));
  await race.start(aFormat({ intervalSec: 3600 }));

  await race.standUntil('6:00');

  expect(book.mock.calls.filter(([{ id }]) => id === 'bell-2').length).toBeLessThan(10);
});

test('where bookings are refused, an Android process in the background plays the bell itself', async () => {
  const race = await launchPhone();
  jest.spyOn(race.devices.notifications, 'book').mockRejectedValue(new Error('refused'));
  await race.start(aFormat());
  race.kill();

  await race.launch({ inForeground: false });
  await race.waitUntil('0:30');

  expect(race.heard('bell')).toEqual(['0:00 bell by audio']);
});

test('a cancel that fails at a quit is made again', async () => {
  const race = await startRace();
  await race.waitUntil('0:30');
  const cancel = jest
    .spyOn(race.devices.notifications, 'cancel')
    .mockRejectedValue(new Error('refused'));

  await race.quit();
  cancel.mockRestore();
  await race.waitUntil('30:00');

  expect(race.heardSince('0:30')).toEqual([]);
});

test('a booking that takes effect long after a quit is cancelled too', async () => {
  const race = await launchPhone();
  const { notifications } = race.devices;
  const late = delayed(race, 30_000, notifications.book);
  jest.spyOn(notifications, 'book').mockImplementationOnce(late);
  await race.start(aFormat());

  await race.quit();
  await race.waitUntil('30:00');

  expect(race.heardSince('-4:00')).toEqual([]);
});

test("an earlier process's bookings are cancelled even if listing them fails at first", async () => {
  const race = await startRace();
  await race.waitUntil('0:10');
  race.kill();
  await race.waitUntil('6:31');
  jest.spyOn(race.devices.notifications, 'pendingIds').mockImplementationOnce(never);

  await race.launch();
  await race.waitUntil('30:00');

  expect(race.heardSince('6:31')).toEqual([]);
});

test('one failed cancel does not double a cue', async () => {
  const race = await startRace();
  jest.spyOn(race.devices.notifications, 'cancel').mockRejectedValueOnce(new Error('refused'));

  await race.waitUntil('-2:30');

  expect(race.heard('threeMinutes')).toEqual(['-3:00 threeMinutes by audio']);
});

test('a notice that could not be dismissed is dismissed later', async () => {
  const race = await startRace();
  await race.standUntil('1:10');
  const dismiss = jest
    .spyOn(race.devices.notifications, 'dismiss')
    .mockRejectedValue(new Error('refused'));
  await race.run({ metres: 60, finishingAt: '1:20' });

  dismiss.mockRestore();
  await race.run({ metres: 100, finishingAt: '1:55' });

  expect(race.noticeIds()).toEqual([]);
});
