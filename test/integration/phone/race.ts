import { aFormat, FIRST_BELL_AT } from '../../builders/records';
import { settle } from '../../fakes/nodeClock';
import { createPhone } from './phone';
import { createSystem } from './system';

export const PLATFORMS = ['ios', 'android'];
export const CLASSIC = { yardDistanceM: 6706, intervalSec: 3600 };

const REAL = { now: Date.now, setTimeout, clearTimeout };

// The app logs each failure that a test arranges.
beforeEach(() => void jest.spyOn(console, 'warn').mockImplementation(() => {}));

afterEach(() => {
  console.warn.mockRestore();
  Date.now = REAL.now;
  globalThis.setTimeout = REAL.setTimeout;
  globalThis.clearTimeout = REAL.clearTimeout;
});

/** "4:58", "0:01.5" or "-0:03", counted from the first bell. */
export function at(time) {
  const [minutes, seconds] = time.replace('-', '').split(':').map(Number);
  return FIRST_BELL_AT + (time.startsWith('-') ? -1000 : 1000) * (minutes * 60 + seconds);
}

/** The second in which an instant falls. */
export function timeOf(instant) {
  const seconds = Math.floor((instant - FIRST_BELL_AT) / 1000);
  const digits = String(Math.abs(seconds) % 60).padStart(2, '0');
  return `${seconds < 0 ? '-' : ''}${Math.floor(Math.abs(seconds) / 60)}:${digits}`;
}

/** A fresh install, opened five minutes before the first bell. */
export async function openApp(platform, switches = {}) {
  const system = createSystem(platform, at('-5:00'), switches);
  const runner = { roadM: 0, speedMps: 0 };
  const phone = createPhone(system, runner);
  const { clock } = system;
  const since = (time, log) => log.filter((entry) => entry.at >= at(time));
  Date.now = clock.now;

  async function advanceTo(instant) {
    await settle();
    await clock.advanceTo(instant);
  }

  function addFault(outcome, times, name, when = () => true) {
    system.faults.push({ name, outcome, times, when });
  }

  const race = {
    system,
    phone,
    waitUntil: (time) => advanceTo(at(time)),

    /** Lets time pass until something that the runner tapped has finished. */
    async waitFor(promise) {
      let hasFinished = false;
      const finished = promise.finally(() => (hasFinished = true));
      const giveUpAt = clock.now() + 60_000;
      while (!hasFinished && clock.now() < giveUpAt) await advanceTo(clock.now() + 100);
      if (!hasFinished) throw new Error('It has not finished after a minute.');
      return finished;
    },

    async run({ metres, from, until }) {
      await race.waitUntil(from);
      runner.speedMps = (1000 * metres) / (at(until) - at(from));
      await race.waitUntil(until);
      runner.speedMps = 0;
    },

    askForPermissions: () => race.waitFor(phone.services.permissions.request()),
    start: (format) => race.waitFor(phone.services.race.start(aFormat(format), FIRST_BELL_AT)),
    quit: () => phone.services.race.quit(),

    /** These take the start of a call's name: "notifee" is every call to that library. */
    fail: (name) => addFault('fails', Infinity, name),
    failOnce: (name, when) => addFault('fails', 1, name, when),
    hangOnce: (name, when) => addFault('hangs', 1, name, when),
    mend: () => void (system.faults = []),

    store: (name) => phone.services.stores[name].getState(),
    yardsCompleted: () => race.store('race').live.race.yardsCompleted,
    /** As "5:00 cowbell by audio". */
    heardSince: (time) =>
      since(time, system.heard).map((cue) => `${timeOf(cue.at)} ${cue.sound} by ${cue.by}`),
    heard: (sound) => race.heardSince('-5:00').filter((line) => line.includes(` ${sound} `)),
    spokenSince: (time) => since(time, phone.speech.spoken).map(({ text }) => text),
    callsSince: (time, name) =>
      since(time, system.calls).filter((call) => call.name.startsWith(name)),
  };

  phone.open();
  await race.waitUntil('-4:45');
  return race;
}

/** In the first corral with the phone locked, at -4:00. 200 m every 5 minutes, unless told. */
export async function startRace(platform, { format = {}, ...switches } = {}) {
  const race = await openApp(platform, switches);
  await race.askForPermissions();
  await race.start(format);
  await race.waitUntil('-4:00');
  race.phone.lock();
  return race;
}
