import { aFormat } from '../../../../test/builders/records';
import { launchPhone, muteWarnings, startRace } from '../../../../test/builders/testRace';
import { settle } from '../../../../test/fakes/nodeClock';

muteWarnings();

const FAULTS = {
  throws() {
    throw new Error('Broken');
  },
  rejects: () => Promise.reject(new Error('Broken')),
  hangs: () => new Promise(() => {}),
};

async function finishAYardWith(platform, device, call, fault) {
  const race = await launchPhone({ platform });
  race.devices[device][call] = FAULTS[fault];
  await race.start(aFormat());
  await race.run({ metres: 200.1, finishingAt: '2:30' });
  await race.waitUntil('5:00');
  return race;
}

describe.each(Object.keys(FAULTS))('a device that %s', (fault) => {
  test.each([
    ['ios', 'lockScreen', 'list'],
    ['ios', 'lockScreen', 'update'],
    ['android', 'lockScreen', 'show'],
    ['ios', 'watch', 'send'],
  ])('costs the race nothing: %s %s.%s', async (platform, device, call) => {
    const race = await finishAYardWith(platform, device, call, fault);

    expect(race.heard('bell')).toEqual(['0:00 bell by audio', '5:00 bell by audio']);
    expect(await race.rows('races')).toMatchObject([{ yards_completed: 1, state: 'running' }]);
  });

  test('does not hold up the other', async () => {
    const race = await finishAYardWith('ios', 'lockScreen', 'list', fault);

    expect(race.phone.companions.watch.updates.at(-1).glance.current.title).toBe('Yard 2');
  });
});

test('a slow device is given the latest state next, and no backlog', async () => {
  const race = await startRace({ platform: 'ios' });
  await race.waitUntil('-0:01');
  let answer;
  const send = jest.spyOn(race.devices.watch, 'send');
  send.mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
  await race.run({ metres: 200.1, finishingAt: '0:19' });

  answer();
  await settle();

  const titles = send.mock.calls.map(([update]) => update.glance.current.title);
  expect(titles).toEqual(['Yard 1', 'Next: yard 2']);
});

test('a watch whose call never answers catches up within a minute', async () => {
  const race = await startRace({ platform: 'ios' });
  await race.waitUntil('-0:01');
  jest.spyOn(race.devices.watch, 'send').mockImplementationOnce(FAULTS.hangs);

  await race.waitUntil('1:00');

  expect(race.phone.companions.watch.updates.at(-1).glance.current.title).toBe('Yard 1');
});

test.each(['hangs', 'rejects'])(
  'a lock screen whose last call %s is cleared within a minute',
  async (fault) => {
    const race = await startRace({ platform: 'ios' });
    await race.waitUntil('0:10');
    jest.spyOn(race.devices.lockScreen, 'end').mockImplementationOnce(FAULTS[fault]);

    await race.quit();
    await race.waitUntil('1:10');

    expect(race.phone.companions.lockScreen.activities()).toEqual([]);
  },
);
