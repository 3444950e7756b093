import crc16 from 'crc/calculators/crc16';
import { totalTimeMs, yardEndAt, yardStopAt } from '../race/results';
import type { EpochMs, Run, Yard } from '../types/race';
import { ACTIVITY, EVENT, FILE_ID, LAP, RECORD, SESSION } from './fitMessages';
import { fitTime, recordsOf } from './fitRecords';
import type { RunWriter } from './runWriter';

const DEFINITIONS = [EVENT, RECORD, LAP, SESSION, ACTIVITY].map((kind) => kind.definition);

const ACTIVITY_FILE = 4;
const DEVELOPMENT_MANUFACTURER = 255;
const RUNNING = 1;
const MANUAL_ACTIVITY = 0;
const TIMER_START = { event: 0, eventType: 0 };
const TIMER_STOP = { event: 0, eventType: 4 };
const LAP_STOP = { event: 9, eventType: 1 };
const SESSION_STOP = { event: 8, eventType: 1 };
const ACTIVITY_STOP = { event: 26, eventType: 1 };

/** The header, which is written first, states the size of all that follows. */
interface FitContents {
  yardCount: number;
  /** One for each second that has an accepted point. */
  recordCount: number;
}

/** A FIT activity with one lap per yard, bell to bell. The timer stops during each rest. */
export function createFitWriter(run: Run, { yardCount, recordCount }: FitContents): RunWriter {
  const totals = { timerMs: 0, distanceCm: 0 };
  let checksum = 0;

  function emit(...parts: Uint8Array[]): Uint8Array {
    const bytes = joined(parts);
    checksum = crc16(bytes, checksum);
    return bytes;
  }

  return {
    begin() {
      const opening = joined([FILE_ID.definition, fileId(run), ...DEFINITIONS]);
      const yardsSize = yardCount * (2 * EVENT.size + LAP.size) + recordCount * RECORD.size;
      return emit(fileHeader(opening.length + yardsSize + SESSION.size + ACTIVITY.size), opening);
    },
    yard(yard, points) {
      const records = recordsOf(yard, points, totals.distanceCm);
      const stopAt = yardStopAt(run, yard, points);
      const lap = lapOf(run, yard, stopAt);
      totals.timerMs += lap.timerMs;
      totals.distanceCm += lap.distanceCm;
      return emit(
        timerEvent(TIMER_START, yard.startAt),
        RECORD.encode(records),
        timerEvent(TIMER_STOP, stopAt),
        LAP.encode([lap]),
      );
    },
    end() {
      const time = fitTime(run.endedAt);
      const session = {
        ...SESSION_STOP,
        ...totals,
        index: 0,
        time,
        startTime: fitTime(run.firstBellAt),
        elapsedMs: totalTimeMs(run),
        sport: RUNNING,
        firstLap: 0,
        lapCount: yardCount,
      };
      const activity = {
        ...ACTIVITY_STOP,
        time,
        timerMs: totals.timerMs,
        sessionCount: 1,
        type: MANUAL_ACTIVITY,
        localTime: fitTime(run.endedAt + run.utcOffsetMs),
      };
      const closing = emit(SESSION.encode([session]), ACTIVITY.encode([activity]));
      return joined([closing, Uint8Array.of(checksum & 0xff, checksum >> 8)]);
    },
  };
}

function fileId(run: Run): Uint8Array {
  return FILE_ID.encode([
    {
      type: ACTIVITY_FILE,
      manufacturer: DEVELOPMENT_MANUFACTURER,
      product: 1,
      serial: 1,
      time: fitTime(run.firstBellAt),
    },
  ]);
}

function timerEvent(event: typeof TIMER_START, at: EpochMs): Uint8Array {
  return EVENT.encode([{ ...event, time: fitTime(at) }]);
}

function lapOf(run: Run, yard: Yard, stopAt: EpochMs) {
  return {
    ...LAP_STOP,
    index: yard.index - 1,
    time: fitTime(yardEndAt(run, yard)),
    startTime: fitTime(yard.startAt),
    elapsedMs: yardEndAt(run, yard) - yard.startAt,
    timerMs: stopAt - yard.startAt,
    distanceCm: Math.round(yard.distanceM * 100),
    sport: RUNNING,
  };
}

function fileHeader(dataSize: number): Uint8Array {
  const header = new Uint8Array(14);
  const view = new DataView(header.buffer);
  view.setUint8(0, header.length);
  view.setUint8(1, 0x20); // Protocol 2.0
  view.setUint16(2, 2100, true); // Profile 21.00
  view.setUint32(4, dataSize, true);
  header.set(new TextEncoder().encode('.FIT'), 8);
  view.setUint16(12, crc16(header.subarray(0, 12)), true);
  return header;
}

function joined(parts: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(parts.reduce((sum, part) => sum + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}
