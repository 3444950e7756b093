import { aFormat } from '../../../test/builders/records';
import { launchPhone, muteWarnings } from '../../../test/builders/testRace';

muteWarnings();

function breakDevice(device) {
  for (const [name, value] of Object.entries(device)) {
    if (typeof value !== 'function') continue;
    device[name] = () => {
      throw new Error('broken');
    };
  }
}

async function raceWithBroken(name) {
  const race = await launchPhone();
  breakDevice(race.devices[name]);
  await race.start(aFormat());
  await race.run({ metres: 201, finishingAt: '1:00' });
  await race.waitUntil('5:30');
  return race;
}

describe.each(['sounds', 'speech', 'haptics', 'notifications'])('with broken %s', (name) => {
  test('the race goes on', async () => {
    const race = await raceWithBroken(name);

    expect(race.yard()).toMatchObject({ index: 2, status: 'active' });
  });

  test('both bells are heard', async () => {
    const race = await raceWithBroken(name);

    expect(race.heard('bell')).toHaveLength(2);
  });
});

test('the voice speaks when the sounds are broken', async () => {
  const race = await raceWithBroken('sounds');

  expect(race.spoken()).toContain('Yard 2. Go!');
});

test('a follower of the race that throws does not stop those after it', async () => {
  const race = await launchPhone();
  await race.start(aFormat());
  await race.waitUntil('0:10');
  breakDevice(race.services.history);

  await race.quit();

  expect(race.phone.state.isTracking).toBe(false);
});
