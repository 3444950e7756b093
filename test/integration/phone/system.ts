import { createNodeClock } from '../../fakes/nodeClock';

/** What the doubles share: the time, the phone's switches, and what reached the runner. */
export function createSystem(platform, startAt, switches) {
  const clock = createNodeClock(startAt);

  const system = {
    platform,
    isIos: platform === 'ios',
    clock,
    after: (ms, callback) => clock.wakeAt(clock.now() + ms, callback),

    mediaVolume: 0.8,
    isRingerOn: true,
    isFocusOn: false,
    isLocationOn: true,
    seesTheSky: true,
    fixesAreAheadMs: 0,
    allowsExactAlarms: true,
    isOnCall: false,
    androidVersion: 16,
    battery: { level: 0.9, isCharging: false },
    /** What the runner will answer to each of the system's questions. */
    answers: {},
    /** How long a native call takes, by its name. */
    latencyMs: () => 20,
    ...switches,

    /** The app's JavaScript, while it runs. */
    app: null,
    isInForeground: false,
    /** Calls that go wrong: `{ name, outcome: 'fails' | 'hangs', times, when }`. */
    faults: [],

    calls: [],
    questions: [],
    heard: [],
    hear: (sound, by) => void system.heard.push({ at: clock.now(), sound, by }),
    ask(question) {
      system.questions.push(question);
      return system.answers[question] ?? 'allow';
    },
  };
  return system;
}
