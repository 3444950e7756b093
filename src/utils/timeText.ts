import dayjs from 'dayjs';
import type { EpochMs, Format } from '../types/race';
import type { Unit } from '../types/settings';
import { METRES_PER_UNIT } from './distanceText';

/** Stands in for a figure that has no value now. */
export const DASH = '–';

/** 4:05, or 119:00:00: hours never wrap. */
export function durationText(ms: number): string {
  return secondsText(Math.floor(ms / 1000));
}

/** Rounds up, so that it never reads zero early. */
export function timeLeftText(ms: number): string {
  return secondsText(Math.ceil(ms / 1000));
}

/** The time for one mile or kilometre. */
export function paceText(speedMps: number | null, unit: Unit): string {
  return speedMps ? secondsText(Math.round(METRES_PER_UNIT[unit] / speedMps)) : DASH;
}

/** The slowest pace, in whole seconds, that ends a yard before its cutoff. */
export function slowestPaceText(
  { yardDistanceM, intervalSec }: Pick<Format, 'yardDistanceM' | 'intervalSec'>,
  unit: Unit,
): string {
  return secondsText(Math.ceil((intervalSec * METRES_PER_UNIT[unit]) / yardDistanceM) - 1);
}

/** With seconds only if it has any. On a 12-hour clock, the unit is AM or PM. */
export function timeOfDay(at: EpochMs, uses24HourClock: boolean): { value: string; unit?: string } {
  const time = dayjs(at);
  const seconds = time.second() === 0 ? '' : ':ss';
  if (uses24HourClock) return { value: time.format(`HH:mm${seconds}`) };
  return { value: time.format(`h:mm${seconds}`), unit: time.format('A') };
}

function secondsText(totalSeconds: number): string {
  const seconds = Math.max(0, totalSeconds);
  const hours = Math.floor(seconds / 3600);
  const minutes = Math.floor(seconds / 60) % 60;
  const lead = hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes;
  return `${lead}:${twoDigits(seconds % 60)}`;
}

function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
