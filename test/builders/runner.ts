import { CHAIR, fixAt, travel } from '../../dev/standIns/course';

/** A runner on a straight road north, whose phone takes a fix every second. */
export function createRunner(phone, clock) {
  const gps = { accuracyM: 4 };
  let roadM = 0;

  const fixOnRoad = (t, metres, speedMps) => ({
    ...fixAt(t, travel(CHAIR, 0, metres), Math.abs(speedMps)),
    ...gps,
  });

  /** The fixes of an even run from now until an instant, both included. */
  function fixesUntil(endAt, metres, everyMs = 1000) {
    const startAt = clock.now();
    const speedMps = metres / ((endAt - startAt) / 1000);
    const instants = [];
    for (let t = startAt; t < endAt; t += everyMs) instants.push(t);
    const fixes = [...instants, endAt].map((t) =>
      fixOnRoad(t, roadM + (speedMps * (t - startAt)) / 1000, speedMps),
    );
    roadM += metres;
    return fixes;
  }

  async function runUntil(endAt, metres, everyMs = 1000) {
    for (const fix of fixesUntil(endAt, metres, everyMs)) {
      await clock.advanceTo(fix.t);
      await phone.deliver([fix]);
    }
  }

  return { gps, fixesUntil, runUntil, fixHere: (t) => fixOnRoad(t, roadM, 0) };
}
