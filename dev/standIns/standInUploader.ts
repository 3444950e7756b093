import type { QueuedEvent } from '../../src/types/analytics';
import type { Uploader } from '../../src/types/sharing';

/** Accepts every event and sends none anywhere. */
export function createStandInUploader(onEvent: (event: QueuedEvent) => void): Uploader {
  return { upload: async (events) => events.forEach((event) => onEvent(event)) };
}
