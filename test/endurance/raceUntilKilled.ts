// Writes a race to the database file given, as fast as it can, and prints each saved fix's time.
import { writeSync } from 'node:fs';
import { fixAt, onLoop } from '../../dev/standIns/course';
import { aFormat, FIRST_BELL_AT } from '../builders/records';
import { createFakePhone } from '../fakes/fakePhone';
import { createNodeClock } from '../fakes/nodeClock';

// In a rest, only a move of 3 m or more is written.
const SPEED_MPS = 3.1;
const MOST_FIXES = 100_000;

async function main(file, startAt) {
  const clock = createNodeClock(startAt);
  const phone = createFakePhone({ clock, databaseFile: file });
  const { services } = await phone.launch();
  await services.race.start(aFormat({ yardDistanceM: 800 }), FIRST_BELL_AT);

  for (let t = startAt; t < startAt + MOST_FIXES * 1000; t += 1000) {
    const metres = ((t - FIRST_BELL_AT) / 1000) * SPEED_MPS;
    await clock.advanceTo(t);
    await phone.deliver([fixAt(t, onLoop(800, metres), SPEED_MPS)]);
    writeSync(process.stdout.fd, `${t}\n`);
  }
}

void main(process.argv[2], Number(process.argv[3]));
