import type { QueuedEvent, Uploader } from '../../src/types/analytics';

/** Accepts every event and sends none anywhere. */
export function createStandInUploader(onEvent: (event: QueuedEvent) => void): Uploader {
  return { upload: async (events) => events.forEach((event) => onEvent(event)) };
}
