export const FIRST_BELL_AT = Date.parse('2027-01-09T08:00:00Z');

export function aFormat(changes = {}) {
  return {
    id: 'format',
    name: 'Garden',
    yardDistanceM: 200,
    intervalSec: 300,
    courseType: 'loop',
    isDefault: true,
    ...changes,
  };
}

export function aRun(changes = {}) {
  return {
    id: 'run',
    formatSnapshot: aFormat(),
    firstBellAt: FIRST_BELL_AT,
    utcOffsetMs: 0,
    state: 'finished',
    endedAt: FIRST_BELL_AT + 600_000,
    endReason: 'missedCutoff',
    yardsCompleted: 1,
    totalDistanceM: 200,
    healthSavedAt: null,
    ...changes,
  };
}

export function aYard(changes = {}) {
  return {
    raceId: 'run',
    index: 1,
    startAt: FIRST_BELL_AT,
    cutoffAt: FIRST_BELL_AT + 300_000,
    finishedAt: FIRST_BELL_AT + 120_000,
    distanceM: 200,
    turnaroundPrompted: false,
    status: 'done',
    ...changes,
  };
}
