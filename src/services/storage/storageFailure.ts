import { t } from '../../i18n';
import type { StorageFailure } from '../../stores/saveStore';
import type { Files } from '../../types/sharing';

// SQLite, Android and iOS each have their own words for it, and none passes a code on.
const FULL_DISK_WORDS = /disk is full|no space left|out of space|enough space/i;
const NEXT_TO_NO_BYTES = 1_000_000;

/** On a full disk SQLite may say only "disk I/O error", so the free space is looked at too. */
export function causeOf(error: unknown, files: Files): StorageFailure {
  const isFull = FULL_DISK_WORDS.test(String(error)) || files.freeBytes() < NEXT_TO_NO_BYTES;
  return isFull ? 'fullStorage' : 'other';
}

/** Like `attempt`, but resolves to why the work failed, or to null if it did not. */
export async function failureOf(
  files: Files,
  what: string,
  work: () => unknown,
): Promise<StorageFailure | null> {
  try {
    await work();
    return null;
  } catch (error) {
    console.warn(`Could not ${what}`, error);
    return causeOf(error, files);
  }
}

export function withAdvice(message: string, failure: StorageFailure): string {
  return `${message} ${t(`common.advice.${failure}`)}`;
}
