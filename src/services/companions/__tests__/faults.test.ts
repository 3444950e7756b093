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
  let answer;
  const send = jest.spyOn(race.devices.watch, 'send');
  send.mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
  await race.run({ metres: 200.1, finishingAt: '2:30' });

  answer();
  await settle();

  const titles = send.mock.calls.map(([update]) => update.glance.current.title);
  expect(titles).toEqual(['Next: yard 1', 'Next: yard 2']);
});
