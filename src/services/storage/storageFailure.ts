import { t } from '../../i18n';
import type { StorageFailure } from '../../stores/saveStore';

/** SQLite, Android and iOS each have their own words for it, and none passes a code on. */
export function causeOf(error: unknown): StorageFailure {
  return /disk is full|no space left|out of space/i.test(String(error)) ? 'fullStorage' : 'other';
}

/** Like `attempt`, but resolves to why the work failed, or to null if it did not. */
export async function failureOf(what: string, work: () => unknown): Promise<StorageFailure | null> {
  try {
    await work();
    return null;
  } catch (error) {
    console.warn(`Could not ${what}`, error);
    return causeOf(error);
  }
}

export function withAdvice(message: string, failure: StorageFailure): string {
  return `${message} ${t(`common.advice.${failure}`)}`;
}
