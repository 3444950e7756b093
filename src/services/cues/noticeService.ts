import type { Devices, Notice } from '../../types/devices';
import { attempt } from '../attempt';

const RETRY_AFTER_MS = 30_000;

/** Notifications that stay on show only while they are true. */
export interface NoticeService {
  show: (notice: Notice) => Promise<boolean>;
  /** Also dismisses one that an earlier process showed. Repeating it costs nothing. */
  dismiss: (id: string) => void;
}

export function createNoticeService({ clock, notifications }: Devices): NoticeService {
  const dismissedIds = new Set<string>();

  async function dismiss(id: string): Promise<void> {
    dismissedIds.add(id);
    if (await attempt(`dismiss ${id}`, () => notifications.dismiss([id]))) return;
    clock.wakeAt(clock.now() + RETRY_AFTER_MS, () => {
      if (dismissedIds.has(id)) void dismiss(id);
    });
  }

  return {
    show(notice) {
      dismissedIds.delete(notice.id);
      return attempt(`show ${notice.id}`, () => notifications.show(notice));
    },
    dismiss(id) {
      if (!dismissedIds.has(id)) void dismiss(id);
    },
  };
}
