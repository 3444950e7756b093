import dayjs from 'dayjs';
import type { Run } from '../types/race';

/** "loneyard-2027-01-09-classic.gpx". Of the format's name, only letters and digits are kept. */
export function fileNameOf(run: Run, extension: string): string {
  const date = dayjs(run.firstBellAt).format('YYYY-MM-DD');
  const words = run.formatSnapshot.name.toLowerCase().match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu);
  return `${['loneyard', date, ...(words ?? [])].join('-')}.${extension}`;
}
