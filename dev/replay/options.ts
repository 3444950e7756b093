import dayjs from 'dayjs';
import { parseArgs } from 'node:util';
import {
  CLASSIC,
  draftOf,
  INTERVAL_MINUTES,
  NAME_LENGTH,
  problemsOf,
  valuesOf,
  YARD_DISTANCE_M,
  type FormatValues,
} from '../../src/race/formatDraft';
import type { EpochMs } from '../../src/types/race';
import { parseNumber } from './parseNumber';

export const CREATED_AT_S = -240;

/** Seconds after the first bell. */
interface Downtime {
  fromS: number;
  toS: number;
}

export interface ReplayOptions {
  format: FormatValues;
  firstBellAt: EpochMs;
  downtimes: Downtime[];
  quitAtS: number | null;
  exportFolder: string | null;
  traceFiles: string[];
}

const OPTION_NAMES = [
  'yard-m',
  'interval-min',
  'course',
  'name',
  'first-bell',
  'down',
  'quit-at',
  'export',
];

export function parseOptions(args: string[]): ReplayOptions {
  const { valuesGiven, positionals } = readArguments(args);
  const last = (name: string) => valuesGiven(name).at(-1);
  if (positionals.length === 0) throw new Error('no trace given: pass one or more CSV files');

  const downtimes = parseDowntimes(valuesGiven('down'));
  const quitAt = last('quit-at');
  return {
    format: parseFormat(last),
    firstBellAt: parseFirstBell(last('first-bell') ?? '2027-01-09T08:00:00Z'),
    downtimes,
    quitAtS: quitAt === undefined ? null : parseQuitAt(quitAt, downtimes),
    exportFolder: last('export') ?? null,
    traceFiles: positionals,
  };
}

function readArguments(args: string[]) {
  const options = Object.fromEntries(
    OPTION_NAMES.map((name) => [name, { type: 'string' as const }]),
  );
  // Strict parsing would refuse a negative value, as in "--down -60-30".
  const { tokens, positionals } = parseArgs({ args, options, strict: false, tokens: true });
  const given = tokens.flatMap((token) => {
    if (token.kind !== 'option') return [];
    if (!OPTION_NAMES.includes(token.name)) throw new Error(`unknown option ${token.rawName}`);
    if (token.value === undefined || token.value.startsWith('--')) {
      throw new Error(`${token.rawName} needs a value`);
    }
    return { name: token.name, value: token.value };
  });
  const valuesGiven = (name: string) =>
    given.filter((option) => option.name === name).map((option) => option.value);
  return { valuesGiven, positionals };
}

function parseFormat(option: (name: string) => string | undefined): FormatValues {
  const number = (name: string, fallback: number) =>
    parseNumber(option(name) ?? String(fallback), `--${name}`);
  const courseType = option('course') ?? 'loop';
  if (courseType !== 'loop' && courseType !== 'outAndBack') {
    throw new Error(`--course must be loop or outAndBack, not "${courseType}"`);
  }

  const draft = draftOf(
    {
      name: option('name') ?? 'Replay',
      yardDistanceM: Math.round(number('yard-m', CLASSIC.yardDistanceM)),
      intervalSec: number('interval-min', CLASSIC.intervalSec / 60) * 60,
      courseType,
    },
    'km',
  );
  const format = valuesOf(draft);
  if (format) return format;

  const problems = problemsOf(draft);
  const range = ({ min, max }: { min: number; max: number }) => `from ${min} to ${max}`;
  if (problems.distance) throw new Error(`--yard-m must be ${range(YARD_DISTANCE_M)}`);
  if (problems.name) throw new Error(`--name must have ${range(NAME_LENGTH)} characters`);
  throw new Error(`--interval-min must be a whole number ${range(INTERVAL_MINUTES)}`);
}

function parseFirstBell(text: string): EpochMs {
  const at = Date.parse(text.trim());
  const day = text.trim().slice(0, 10);
  // Date.parse alone takes 30 February, and forms that are not ISO.
  const isIsoDay = dayjs(day).format('YYYY-MM-DD') === day;
  if (!isIsoDay || at % 1000 !== 0) {
    throw new Error(`--first-bell must be an ISO time in whole seconds, not "${text}"`);
  }
  return at;
}

function parseDowntimes(texts: string[]): Downtime[] {
  const downtimes = texts.map(parseDowntime).sort((a, b) => a.fromS - b.fromS);
  const overlaps = downtimes.some(({ fromS }, i) => fromS < (downtimes[i - 1]?.toS ?? fromS));
  if (overlaps) throw new Error('--down times must not overlap');
  return downtimes;
}

function parseDowntime(text: string): Downtime {
  const [, from, to] = /^\s*(-?[^-]+)-(.+)$/.exec(text) ?? [];
  if (!from || !to) throw new Error(`--down must be FROM-TO in seconds, not "${text}"`);
  const downtime = { fromS: parseInstant(from, '--down'), toS: parseInstant(to, '--down') };
  if (downtime.toS < downtime.fromS) throw new Error(`--down ${text} ends before it begins`);
  return downtime;
}

function parseQuitAt(text: string, downtimes: Downtime[]): number {
  const quitAtS = parseInstant(text, '--quit-at');
  if (downtimes.some(({ fromS, toS }) => fromS < quitAtS && quitAtS < toS)) {
    throw new Error(`--quit-at ${text} falls while the app is down`);
  }
  return quitAtS;
}

function parseInstant(text: string, option: string): number {
  const seconds = parseNumber(text, option);
  if (seconds < CREATED_AT_S) {
    throw new Error(`${option} ${text} is before the race is created, at ${CREATED_AT_S}`);
  }
  return seconds;
}
