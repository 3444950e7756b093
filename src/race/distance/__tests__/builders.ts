import { Geodesic } from 'geographiclib-geodesic';
import { catchUp, nextCatchUpAt } from '../../catchUp';
import { createLiveRace, hasEnded } from '../../liveRace';

export const BELL = Date.UTC(2026, 9, 17, 7);
const HOME = { lat: 52.3341, lon: 4.865 };

export const atSec = (sec) => BELL + sec * 1000;

/** A fix so many metres east and north of home, rounded to eight decimals as a phone might. */
export function fixAt(sec, [eastM, northM], { home = HOME, ...overrides } = {}) {
  const azimuth = (Math.atan2(eastM, northM) * 180) / Math.PI;
  const { lat2, lon2 } = Geodesic.WGS84.Direct(
    home.lat,
    home.lon,
    azimuth,
    Math.hypot(eastM, northM),
  );
  return {
    t: atSec(sec),
    lat: Number(lat2.toFixed(8)),
    lon: Number(lon2.toFixed(8)),
    accuracyM: 5,
    speedMps: null,
    altitudeM: null,
    ...overrides,
  };
}

// A course gives the place, as [east, north], at so many metres along it.
export const straight = (m) => [0, m];
export const outAndBack = (turnM) => (m) => [0, turnM - Math.abs(turnM - m)];
export const circle = (lapM) => (m) => {
  const radiusM = lapM / (2 * Math.PI);
  return [radiusM * (1 - Math.cos(m / radiusM)), radiusM * Math.sin(m / radiusM)];
};
export function athleticsTrack(m) {
  const radiusM = 36.8;
  const straightM = 200 - Math.PI * radiusM;
  const side = m % 400 < 200 ? 1 : -1;
  const angle = Math.max(0, (m % 200) - straightM) / radiusM;
  const eastM = Math.min(m % 200, straightM) - straightM / 2 + radiusM * Math.sin(angle);
  return [side * eastM, -side * radiusM * Math.cos(angle)];
}

/** Switchbacks: a hairpin every 25 m, each 5 m farther up the hill. */
export function hairpins(m) {
  const share = (m % 25) / 25;
  return [m / 5, Math.sqrt(25 ** 2 - 5 ** 2) * (m % 50 < 25 ? share : 1 - share)];
}
/** Round a lawn of 10 by 6 m. */
export function garden(m) {
  const [eastM, northM] = [Math.min(m % 16, 10), Math.max((m % 16) - 10, 0)];
  return m % 32 < 16 ? [eastM, northM] : [10 - eastM, 6 - northM];
}

export const GOOD_PHONE = { speed: 'true', accuracyM: 5, everySec: 1 };

export const PHONES = [
  GOOD_PHONE,
  { speed: 'stuck at 0', accuracyM: 10, everySec: 1 },
  { speed: 'null', accuracyM: 5, everySec: 5 },
];
export const SPEED_REPORTS = ['true', 'null', 'stuck at 0'];
export const PHONE_TITLE = 'speed $speed, accuracy $accuracyM m, a fix every $everySec s';

/** What a phone records of legs, each `{ metres, mps }` or `{ standSec, jitter }`. */
export function record(phone, legs, { course = straight, home, fromSec = 0 } = {}) {
  const fixes = [];
  let [sec, legStartSec, legStartM] = [fromSec, fromSec, 0];
  for (const { metres = 0, mps = 0, standSec, jitter = () => [0, 0] } of legs) {
    const legEndSec = legStartSec + (standSec ?? metres / mps);
    const speedMps = { true: mps, null: null, 'stuck at 0': 0 }[phone.speed];
    for (; sec <= legEndSec; sec += phone.everySec) {
      const [eastM, northM] = course(legStartM + (sec - legStartSec) * mps);
      const [offEastM, offNorthM] = jitter(sec - legStartSec);
      const place = [eastM + offEastM, northM + offNorthM];
      fixes.push(fixAt(sec, place, { home, accuracyM: phone.accuracyM, speedMps }));
    }
    legStartSec = legEndSec;
    legStartM += metres;
  }
  return fixes;
}

function randomFrom(seed) {
  let state = seed;
  return () => (state = (state * 16_807) % 2_147_483_647) / 2_147_483_647;
}

/** Repeatable Gaussian scatter, with this standard deviation on each axis. */
export function scatterOf(deviationM, seed = 20_261_017) {
  const random = randomFrom(seed);
  return () => {
    const [offM, angle] = [deviationM * Math.sqrt(-2 * Math.log(random())), 2 * Math.PI * random()];
    return [offM * Math.cos(angle), offM * Math.sin(angle)];
  };
}

/** Repeatable jitter: each fix falls anywhere within a radius. */
export function scatterWithin(radiusM, seed = 20_261_017) {
  const random = randomFrom(seed);
  return () => {
    const [offM, angle] = [radiusM * Math.sqrt(random()), 2 * Math.PI * random()];
    return [offM * Math.cos(angle), offM * Math.sin(angle)];
  };
}

/** Smooth drift north and south, once in five minutes. */
export const driftWithin = (radiusM) => (sec) => [0, radiusM * Math.sin((2 * Math.PI * sec) / 300)];

const isDuring = (fix, [fromSec, toSec]) => fix.t >= atSec(fromSec) && fix.t < atSec(toSec);

export const without = (fixes, span) => fixes.filter((fix) => !isDuring(fix, span));

export const changed = (fixes, span, change) =>
  fixes.map((fix) => (isDuring(fix, span) ? { ...fix, ...change(fix) } : fix));

export const eastBy = (metres) => (fix) => {
  const { lat2, lon2 } = Geodesic.WGS84.Direct(fix.lat, fix.lon, 90, metres);
  return { lat: lat2, lon: lon2 };
};

export function frozen(fixes, span) {
  const { lat, lon } = fixes.find((fix) => isDuring(fix, span));
  return changed(fixes, span, () => ({ lat, lon }));
}

/** Each fix arrives as it is taken, or at once if its timestamp has passed. */
export function oneByOne(fixes) {
  let at = -Infinity;
  return fixes.map((fix) => ({ at: (at = Math.max(at, fix.t)), fixes: [fix] }));
}

export function inBatchesOf(size, fixes) {
  return Array.from({ length: Math.ceil(fixes.length / size) }, (_, i) => {
    const batch = fixes.slice(i * size, (i + 1) * size);
    return { at: batch.at(-1).t, fixes: batch };
  });
}

const secOf = (at) => (at - BELL) / 1000;

/** Runs a race, with its wake-ups, until its first yard ends or the fixes and `waitSec` have. */
export function deliver(
  deliveries,
  { yardDistanceM = 100_000, intervalMin = 240, waitSec = 0, between = (same) => same } = {},
) {
  const format = { yardDistanceM, intervalSec: intervalMin * 60, courseType: 'loop' };
  const stored = [];
  const history = [];
  let now = atSec(-900);
  let live = createLiveRace('race', format, { firstBellAt: BELL, utcOffsetMs: 0 }, now);
  let done = null;

  function advance(at, fixes) {
    const step = catchUp(between(live), fixes, at);
    [live, now, done] = [step.live, at, step.doneYards[0] ?? null];
    for (const point of step.points) if (point.yardIndex === 1) stored[point.sequence] = point;
    if (fixes.length > 0) history.push({ t: at, live, odometer: live.odometer });
  }

  const isOver = () => done !== null || hasEnded(live.race);
  const lastLook = { at: deliveries.at(-1).at + waitSec * 1000, fixes: [] };
  for (const { at, fixes } of [...deliveries, lastLook]) {
    while (!isOver() && nextCatchUpAt(live, now) < at) advance(nextCatchUpAt(live, now), []);
    if (!isOver()) advance(at, fixes);
  }
  return {
    live,
    odometer: live.odometer,
    distanceM: (done ?? live.yard)?.distanceM ?? 0,
    finishedAtSec: done && secOf(done.finishedAt),
    decidedAtSec: isOver() ? secOf(now) : null,
    stored: stored.filter(Boolean),
    history,
  };
}

export function measure(fixes, { restFix = null, ...options } = {}) {
  return deliver(oneByOne(restFix ? [restFix, ...fixes] : fixes), options);
}
