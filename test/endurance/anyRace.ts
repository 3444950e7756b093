import * as fc from 'fast-check';
import { CHAIR, fixAt, travel } from '../../dev/standIns/course';
import { aFormat, FIRST_BELL_AT } from '../builders/records';

const anyYard = fc.record({
  /** Of the interval. Above 1, the yard is missed. */
  share: fc.double({ min: 0.5, max: 1.1, noNaN: true }),
  fixEveryMs: fc.integer({ min: 1500, max: 9000 }),
  batchSize: fc.integer({ min: 1, max: 6 }),
  delayMs: fc.integer({ min: 0, max: 5000 }),
  accuracyM: fc.integer({ min: 2, max: 31 }),
  wobbleM: fc.integer({ min: 0, max: 6 }),
});

function fixesOf(yard, index, format) {
  const intervalMs = format.intervalSec * 1000;
  const runMs = yard.share * intervalMs;
  const runM = format.yardDistanceM * 1.1;
  const fixes = [];
  for (let ms = 0; ms < intervalMs; ms += yard.fixEveryMs) {
    const onRoad = travel(CHAIR, 0, (index + Math.min(1, ms / runMs)) * runM);
    const position = travel(onRoad, fixes.length * 137, yard.wobbleM);
    const speedMps = ms < runMs ? runM / (runMs / 1000) : 0;
    const fix = fixAt(FIRST_BELL_AT + index * intervalMs + ms, position, speedMps);
    fixes.push({ ...fix, accuracyM: yard.accuracyM });
  }
  return fixes;
}

function deliveriesOf(yards, format) {
  const deliveries = [];
  yards.forEach((yard, index) => {
    const waiting = fixesOf(yard, index, format);
    while (waiting.length > 0) {
      const fixes = waiting.splice(0, yard.batchSize);
      const at = Math.max(fixes.at(-1).t + yard.delayMs, (deliveries.at(-1)?.at ?? 0) + 10);
      deliveries.push({ at, fixes: fixes.reverse() });
    }
  });
  return deliveries;
}

/** A format with a few yards of noisy fixes, delivered late and in unsorted batches. */
export const anyRace = fc
  .record({
    yardDistanceM: fc.integer({ min: 100, max: 1000 }),
    intervalSec: fc.integer({ min: 5, max: 9 }).map((minutes) => minutes * 60),
    courseType: fc.constantFrom('loop', 'outAndBack'),
    yards: fc.array(anyYard, { minLength: 1, maxLength: 4 }),
  })
  .map(({ yards, ...values }) => ({
    format: aFormat(values),
    deliveries: deliveriesOf(yards, values),
  }));

/** Spells of up to five minutes in which the app is dead. */
export const anyDowntimes = fc
  .array(fc.tuple(fc.integer({ min: 1, max: 600_000 }), fc.integer({ min: 1, max: 300_000 })), {
    minLength: 1,
    maxLength: 4,
  })
  .map((spells) => {
    let ms = -240_000;
    return spells.map(([aliveMs, deadMs]) => {
      ms += aliveMs + deadMs;
      return { fromS: (ms - deadMs) / 1000, toS: ms / 1000 };
    });
  });
