import { TIMED_CUE_KINDS } from '../../src/types/cues';
import { createFakePhone } from '../fakes/fakePhone';
import { createNodeClock, settle } from '../fakes/nodeClock';
import { aFormat, FIRST_BELL_AT } from './records';
import { createRunner } from './runner';

/** "4:58", "-0:03", "59:59.999" or "24:00:00", counted from the first bell. */
function msOf(time) {
  const parts = time.replace('-', '').split(':');
  const seconds = parts.reduce((sum, part) => sum * 60 + Number(part), 0);
  return Math.round((time.startsWith('-') ? -seconds : seconds) * 1000);
}

function timeOf(ms) {
  const seconds = (Math.abs(ms) % 60_000) / 1000;
  const minutes = Math.floor(Math.abs(ms) / 60_000);
  return `${ms < 0 ? '-' : ''}${minutes}:${seconds < 10 ? '0' : ''}${seconds}`;
}

/** The real services and SQLite on a fake phone, four minutes before a first bell. */
export async function launchPhone({ firstBellAt = FIRST_BELL_AT, ...phoneOptions } = {}) {
  const at = (time) => firstBellAt + msOf(time);
  const clock = createNodeClock(at('-4:00'));
  const phone = createFakePhone({ clock, ...phoneOptions });
  const runner = createRunner(phone, clock);

  const race = {
    phone,
    clock,
    runner,
    at,
    ...(await phone.launch()),

    async start(format, bellAt = firstBellAt) {
      await race.services.race.start(format, bellAt);
      await settle();
    },
    kill: phone.kill,
    launch: async (options) => Object.assign(race, await phone.launch(options)),
    async relaunch() {
      race.kill();
      await race.launch();
    },
    async setForeground(inForeground) {
      race.process.setForeground(inForeground);
      await settle();
    },
    async quit() {
      race.services.race.quit();
      await settle();
    },

    /** Lets time pass with no fixes. */
    waitUntil: (time) => clock.advanceTo(at(time)),
    standUntil: (time) => runner.runUntil(at(time), 0),
    /** Runs evenly. With `deliveredAt`, all the fixes arrive then, as one batch. */
    async run({ metres, from = '0:00', finishingAt, deliveredAt }) {
      await race.waitUntil(from);
      if (!deliveredAt) return runner.runUntil(at(finishingAt), metres);
      const fixes = runner.fixesUntil(at(finishingAt), metres);
      await race.waitUntil(deliveredAt);
      await phone.deliver(fixes);
    },

    live: () => race.services.stores.race.getState().live,
    state: () => race.live().race.state,
    yard: () => race.live().yard,
    yardsCompleted: () => race.live().race.yardsCompleted,
    /** What the runner heard from a time on, as "5:00 bell by audio". */
    heardSince: (time) =>
      phone.log.heard
        .filter((cue) => cue.at >= at(time))
        .map((cue) => `${timeOf(cue.at - firstBellAt)} ${cue.kind} by ${cue.by}`),
    heard: (kind) => race.heardSince('-4:00').filter((line) => line.includes(` ${kind} `)),
    /** The times at which the app itself played a cue. */
    playedAt: (kind) =>
      race
        .heard(kind)
        .filter((line) => line.endsWith('audio'))
        .map((line) => line.split(' ')[0]),
    timedCuesSince: (time) =>
      race.heardSince(time).filter((line) => TIMED_CUE_KINDS.includes(line.split(' ')[1])),
    noticeIds: () => phone.notifications.onScreen().map(({ id }) => id),
    spoken: () => phone.log.spoken.map(({ text }) => text),
    rows: (table) => phone.sql.getAllAsync(`SELECT * FROM ${table}`, []),
  };
  return race;
}

/** A race in its first corral: 200 m every 5 minutes, unless told otherwise. */
export async function startRace({
  yardDistanceM = 200,
  intervalMin = 5,
  courseType = 'loop',
  name = 'Garden',
  ...options
} = {}) {
  const race = await launchPhone(options);
  await race.start(aFormat({ name, yardDistanceM, intervalSec: intervalMin * 60, courseType }));
  return race;
}

/** For tests that break a device on purpose, which the app logs. */
export function muteWarnings() {
  beforeEach(() => void jest.spyOn(console, 'warn').mockImplementation(() => {}));
  afterEach(() => void console.warn.mockRestore());
}
