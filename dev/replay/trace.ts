import { parse } from 'csv-parse/sync';
import type { EpochMs, Fix } from '../../src/types/race';
import { parseNumber } from './parseNumber';

const COLUMNS = ['t_ms', 'lat', 'lon', 'accuracy_m', 'speed_mps', 'altitude_m'];

/** Watch exports state no accuracy. */
const ASSUMED_ACCURACY_M = 5;

export interface Delivery {
  at: EpochMs;
  fixes: Fix[];
}

interface TraceRow {
  fix: Fix;
  deliveredAt: EpochMs | null;
}

type Cells = Partial<Record<string, string>>;

/** The deliveries of a trace, in file order and never going back in time. */
export function parseTrace(csv: string, firstBellAt: EpochMs): Delivery[] {
  if (csv.trim() === '') throw new Error('the file is empty');
  const rows = parse<TraceRow, Cells>(csv, {
    bom: true,
    trim: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    columns: checkHeader,
    on_record: (cells, { lines }) => parseRow(cells, lines, firstBellAt),
  });

  const deliveries: Delivery[] = [];
  rows.forEach(({ fix, deliveredAt }, index) => {
    const previous = deliveries.at(-1);
    const sharesBatch = deliveredAt !== null && deliveredAt === rows[index - 1]?.deliveredAt;
    if (previous && sharesBatch) previous.fixes.push(fix);
    else deliveries.push({ at: Math.max(deliveredAt ?? fix.t, previous?.at ?? 0), fixes: [fix] });
  });
  return deliveries;
}

function checkHeader(header: string[]): string[] {
  const missing = COLUMNS.find((column) => !header.includes(column));
  if (missing) throw new Error(`no ${missing} column: the first line must be ${COLUMNS.join()}`);
  return header;
}

function parseRow(cells: Cells, line: number, firstBellAt: EpochMs): TraceRow {
  const required = (column: string) => parseNumber(cells[column] ?? '', `line ${line}: ${column}`);
  const optional = (column: string) => (cells[column] ? required(column) : null);
  const speedMps = optional('speed_mps');
  const deliveredMs = optional('delivered_ms');
  return {
    fix: {
      t: firstBellAt + Math.floor(required('t_ms')),
      lat: required('lat'),
      lon: required('lon'),
      accuracyM: optional('accuracy_m') ?? ASSUMED_ACCURACY_M,
      // An iPhone records an unknown speed as -1.
      speedMps: speedMps !== null && speedMps >= 0 ? speedMps : null,
      altitudeM: optional('altitude_m'),
    },
    deliveredAt: deliveredMs === null ? null : firstBellAt + deliveredMs,
  };
}
