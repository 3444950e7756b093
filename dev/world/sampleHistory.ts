import dayjs from 'dayjs';
import { phoneInfo } from '../../src/devices/phoneInfo';
import { CLASSIC } from '../../src/race/formatDraft';
import type { SqlConnection } from '../../src/types/devices';
import type { EpochMs } from '../../src/types/race';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/utils/time';
import { saveSampleRun } from '../standIns/sampleRun';

const SAMPLES = [
  {
    daysAgo: 3,
    yardsCompleted: 5,
    format: { ...CLASSIC, name: 'Half yards', yardDistanceM: 3353, intervalSec: 1800 },
  },
  { daysAgo: 24, yardsCompleted: 24 },
  // The widest that a screen gets: yard 119, 119:00:00 and a 40-character name.
  {
    daysAgo: 80,
    yardsCompleted: 118,
    format: { ...CLASSIC, name: 'Midwinter Woodland Backyard Championship' },
  },
  { daysAgo: 150, yardsCompleted: 11 },
];

export async function saveSampleHistory(sql: SqlConnection, now: EpochMs): Promise<void> {
  for (const { daysAgo, ...sample } of SAMPLES) {
    const firstBellAt = Math.floor(now / HOUR_MS) * HOUR_MS - daysAgo * DAY_MS;
    const utcOffsetMs = dayjs(firstBellAt).utcOffset() * MINUTE_MS;
    await saveSampleRun(sql, { ...sample, id: phoneInfo.newId(), firstBellAt, utcOffsetMs });
  }
}
