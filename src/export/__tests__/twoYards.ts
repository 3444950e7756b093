import { CHAIR, travel } from '../../../dev/standIns/course';
import { aRun, aYard, FIRST_BELL_AT } from '../../../test/builders/records';

export const pointAt = (seconds, metres, altitudeM = null) => ({
  t: FIRST_BELL_AT + seconds * 1000,
  ...travel(CHAIR, 45, metres),
  altitudeM,
});

/** 200 m done in two minutes, with 4 m of overshoot, then 50 m and a miss. */
export const run = aRun({ totalDistanceM: 250 });
export const yards = [
  { yard: aYard(), points: [pointAt(0, 0, -3.2), pointAt(60.5, 100), pointAt(120, 204)] },
  {
    yard: aYard({
      index: 2,
      startAt: FIRST_BELL_AT + 300_000,
      cutoffAt: FIRST_BELL_AT + 600_000,
      finishedAt: null,
      distanceM: 50,
      status: 'missed',
    }),
    points: [pointAt(300, 0), pointAt(330, 50)],
  },
];

export function written(writer, contents = yards) {
  return Buffer.concat([
    writer.begin(),
    ...contents.map(({ yard, points }) => writer.yard(yard, points)),
    writer.end(),
  ]);
}
