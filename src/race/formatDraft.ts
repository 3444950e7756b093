import type { CourseType, Format } from '../types/race';
import type { Unit } from '../types/settings';
import { exactDistanceText, METRES_PER_UNIT } from '../utils/distanceText';
import { parseDecimal } from '../utils/parseDecimal';
import { TOP_SPEED_MPS } from './distance/fixQuality';
import { slowestSpeedMps } from './outlook';

export const NAME_LENGTH = { min: 1, max: 40 };
export const YARD_DISTANCE_M = { min: 100, max: 100_000 };
export const INTERVAL_MINUTES = { min: 5, max: 240 };

export type FormatValues = Omit<Format, 'id' | 'isDefault'>;

export const CLASSIC: FormatValues = {
  name: 'Classic',
  yardDistanceM: 6706,
  intervalSec: 3600,
  courseType: 'loop',
};

const CUSTOM_NAME = 'Custom';
const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}]/u;

/** A format as it stands in the form. */
export interface FormatDraft {
  /** Null while the name follows the values: "Classic" for the preset's, "Custom" for others. */
  name: string | null;
  distanceText: string;
  unit: Unit;
  /** A stored or preset distance, which its text only rounds. Null once the runner types. */
  givenDistanceM: number | null;
  intervalText: string;
  courseType: CourseType;
}

export interface FormatProblems {
  name: 'outOfRange' | null;
  distance: 'notANumber' | 'outOfRange' | null;
  interval: 'notWhole' | 'outOfRange' | null;
}

export type FormatField = keyof FormatProblems;

export function emptyDraft(unit: Unit): FormatDraft {
  return {
    name: '',
    distanceText: '',
    unit,
    givenDistanceM: null,
    intervalText: '',
    courseType: 'loop',
  };
}

export function draftOf(format: FormatValues, unit: Unit): FormatDraft {
  const draft = {
    name: null,
    distanceText: exactDistanceText(format.yardDistanceM, unit),
    unit,
    givenDistanceM: format.yardDistanceM,
    intervalText: String(format.intervalSec / 60),
    courseType: format.courseType,
  };
  return nameOf(draft) === format.name ? draft : { ...draft, name: format.name };
}

export function withClassic({ name }: FormatDraft): FormatDraft {
  const isNamed = name !== null && VISIBLE_CHARACTER.test(name);
  return draftOf(isNamed ? { ...CLASSIC, name: name.trim() } : CLASSIC, 'mi');
}

export function withDistanceText(draft: FormatDraft, distanceText: string): FormatDraft {
  return { ...draft, distanceText, givenDistanceM: null };
}

export function withUnit(draft: FormatDraft, unit: Unit): FormatDraft {
  if (draft.givenDistanceM === null) return { ...draft, unit };
  return { ...draft, unit, distanceText: exactDistanceText(draft.givenDistanceM, unit) };
}

export function nameOf(draft: FormatDraft): string {
  const isClassic =
    metresOf(draft) === CLASSIC.yardDistanceM &&
    minutesOf(draft) === CLASSIC.intervalSec / 60 &&
    draft.courseType === CLASSIC.courseType;
  return draft.name ?? (isClassic ? CLASSIC.name : CUSTOM_NAME);
}

export function looksTheSame(a: FormatDraft, b: FormatDraft): boolean {
  const fields = ['distanceText', 'unit', 'intervalText', 'courseType'] as const;
  return nameOf(a) === nameOf(b) && fields.every((field) => a[field] === b[field]);
}

export function problemsOf(draft: FormatDraft): FormatProblems {
  return {
    name: nameProblem(nameOf(draft).trim()),
    distance: distanceProblem(metresOf(draft)),
    interval: intervalProblem(minutesOf(draft)),
  };
}

/** The format that the draft describes, or null while it has a problem. */
export function valuesOf(draft: FormatDraft): FormatValues | null {
  const metres = metresOf(draft);
  const minutes = minutesOf(draft);
  const hasProblem = Object.values(problemsOf(draft)).some((problem) => problem !== null);
  if (hasProblem || metres === null || minutes === null) return null;
  return {
    name: nameOf(draft).trim(),
    yardDistanceM: metres,
    unit: draft.unit,
    intervalSec: minutes * 60,
    courseType: draft.courseType,
  };
}

/** Whether the yard needs a speed that is never counted, whatever the format is named. */
export function isUnfinishable(draft: FormatDraft): boolean {
  const format = valuesOf({ ...draft, name: null });
  return format !== null && slowestSpeedMps(format) >= TOP_SPEED_MPS;
}

function metresOf({ givenDistanceM, distanceText, unit }: FormatDraft): number | null {
  if (givenDistanceM !== null) return givenDistanceM;
  const amount = parseDecimal(distanceText);
  return amount === null ? null : Math.round(amount * METRES_PER_UNIT[unit]);
}

function minutesOf(draft: FormatDraft): number | null {
  return parseDecimal(draft.intervalText);
}

function nameProblem(name: string): FormatProblems['name'] {
  const length = VISIBLE_CHARACTER.test(name) ? [...name].length : 0;
  return isWithin(length, NAME_LENGTH) ? null : 'outOfRange';
}

function distanceProblem(distanceM: number | null): FormatProblems['distance'] {
  if (distanceM === null) return 'notANumber';
  return isWithin(distanceM, YARD_DISTANCE_M) ? null : 'outOfRange';
}

function intervalProblem(minutes: number | null): FormatProblems['interval'] {
  if (minutes === null || !Number.isInteger(minutes)) return 'notWhole';
  return isWithin(minutes, INTERVAL_MINUTES) ? null : 'outOfRange';
}

function isWithin(value: number, range: { min: number; max: number }): boolean {
  return value >= range.min && value <= range.max;
}
