import type { Uploader } from '../types/analytics';

const GIVE_UP_AFTER_MS = 30_000;

/** With no address there is no uploader, and nothing leaves the phone. */
export function createUploader(address: string | undefined): Uploader | null {
  if (!address) return null;
  return {
    async upload(events) {
      const response = await fetch(address, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ events }),
        credentials: 'omit',
        signal: AbortSignal.timeout(GIVE_UP_AFTER_MS),
      });
      if (!response.ok) throw new Error(`The upload was refused with status ${response.status}.`);
    },
  };
}
