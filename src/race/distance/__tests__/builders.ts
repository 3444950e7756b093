import { Geodesic } from 'geographiclib-geodesic';
import { measureFix, ODOMETER_AT_BELL } from '../odometer';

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

export const GOOD_PHONE = { speed: 'true', accuracyM: 5, everySec: 1 };

export const PHONES = [
  GOOD_PHONE,
  { speed: 'stuck at 0', accuracyM: 10, everySec: 1 },
  { speed: 'null', accuracyM: 5, everySec: 5 },
];
export const PHONE_TITLE = 'speed $speed, accuracy $accuracyM m, a fix every $everySec s';

/** What a phone records of legs, each `{ metres, mps }` or `{ standSec, jitter }`. */
export function record(phone, legs, { course = straight, home } = {}) {
  const fixes = [];
  let [sec, legStartSec, legStartM] = [0, 0, 0];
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

/** Repeatable jitter: each fix falls anywhere within a radius. */
export function scatterWithin(radiusM, seed = 20_261_017) {
  let state = seed;
  const random = () => (state = (state * 16_807) % 2_147_483_647) / 2_147_483_647;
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

/** Measures a yard as the race does: fix by fix until it is done, storing points by sequence. */
export function measure(
  fixes,
  { yardDistanceM = 100_000, restFix = null, between = (same) => same } = {},
) {
  const yard = { index: 1, startAt: BELL, yardDistanceM, restFix };
  const stored = [];
  const history = [];
  let odometer = ODOMETER_AT_BELL;
  let finishedAtSec = null;
  for (const fix of fixes) {
    const measurement = measureFix(between(odometer), fix, yard);
    odometer = measurement.odometer;
    for (const point of measurement.points) stored[point.sequence] = point;
    history.push({ t: fix.t, ...measurement });
    if (odometer.distanceM >= yardDistanceM) {
      finishedAtSec = (fix.t - BELL) / 1000;
      break;
    }
  }
  return { odometer, distanceM: odometer.distanceM, finishedAtSec, stored, history };
}
