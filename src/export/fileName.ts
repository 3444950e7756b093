import type { Run } from '../types/race';
import { localStartOf } from '../utils/runText';

/** "loneyard-2027-01-09-0800-classic.gpx". Only the letters and digits of the name are kept. */
export function fileNameOf(run: Run, extension: string): string {
  const start = localStartOf(run).format('YYYY-MM-DD-HHmm');
  const words = run.formatSnapshot.name.toLowerCase().match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu);
  return `${['loneyard', start, ...(words ?? [])].join('-')}.${extension}`;
}
