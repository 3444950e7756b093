import type { CourseType, Format } from '../types/race';
import type { Unit } from '../types/settings';
import { exactDistanceText, METRES_PER_UNIT } from '../utils/distanceText';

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

/** A format as it stands in the form. */
export interface FormatDraft {
  name: string;
  distanceText: string;
  unit: Unit;
  /** Whole metres, or null if the text is no number. A switch of unit rounds only the text. */
  distanceM: number | null;
  intervalText: string;
  courseType: CourseType;
}

export interface FormatProblems {
  name: 'outOfRange' | null;
  distance: 'notANumber' | 'outOfRange' | null;
  interval: 'notWhole' | 'outOfRange' | null;
}

export function emptyDraft(unit: Unit): FormatDraft {
  return {
    name: '',
    distanceText: '',
    unit,
    distanceM: null,
    intervalText: '',
    courseType: 'loop',
  };
}

export function draftOf(format: FormatValues, unit: Unit): FormatDraft {
  return {
    name: format.name,
    distanceText: exactDistanceText(format.yardDistanceM, unit),
    unit,
    distanceM: format.yardDistanceM,
    intervalText: String(format.intervalSec / 60),
    courseType: format.courseType,
  };
}

export function withClassic(draft: FormatDraft): FormatDraft {
  return draftOf({ ...CLASSIC, name: draft.name.trim() || CLASSIC.name }, 'mi');
}

export function withDistanceText(draft: FormatDraft, distanceText: string): FormatDraft {
  const amount = parseDecimal(distanceText);
  const distanceM = amount === null ? null : Math.round(amount * METRES_PER_UNIT[draft.unit]);
  return { ...draft, distanceText, distanceM };
}

export function withUnit(draft: FormatDraft, unit: Unit): FormatDraft {
  if (draft.distanceM === null) return { ...draft, unit };
  return { ...draft, unit, distanceText: exactDistanceText(draft.distanceM, unit) };
}

export function problemsOf(draft: FormatDraft): FormatProblems {
  return {
    name: isWithin([...draft.name.trim()].length, NAME_LENGTH) ? null : 'outOfRange',
    distance: distanceProblem(draft.distanceM),
    interval: intervalProblem(parseDecimal(draft.intervalText)),
  };
}

/** The format that the draft describes, or null while it has a problem. */
export function valuesOf(draft: FormatDraft): FormatValues | null {
  const minutes = parseDecimal(draft.intervalText);
  const hasProblem = Object.values(problemsOf(draft)).some((problem) => problem !== null);
  if (hasProblem || draft.distanceM === null || minutes === null) return null;
  return {
    name: draft.name.trim(),
    yardDistanceM: draft.distanceM,
    intervalSec: minutes * 60,
    courseType: draft.courseType,
  };
}

function distanceProblem(distanceM: number | null): FormatProblems['distance'] {
  if (distanceM === null) return 'notANumber';
  return isWithin(distanceM, YARD_DISTANCE_M) ? null : 'outOfRange';
}

function intervalProblem(minutes: number | null): FormatProblems['interval'] {
  if (minutes === null || !Number.isInteger(minutes)) return 'notWhole';
  return isWithin(minutes, INTERVAL_MINUTES) ? null : 'outOfRange';
}

/** Digits with at most one decimal mark, which may be a comma or a dot. */
function parseDecimal(text: string): number | null {
  const number = text.trim().replace(',', '.');
  return /^(\d+(\.\d*)?|\.\d+)$/.test(number) ? Number(number) : null;
}

function isWithin(value: number, range: { min: number; max: number }): boolean {
  return value >= range.min && value <= range.max;
}
