import type { Devices, Notice } from '../../types/devices';
import { attempt } from '../attempt';

/** Notifications that stay on show only while they are true. */
export interface NoticeService {
  show: (notice: Notice) => Promise<boolean>;
  /** Also dismisses one that an earlier process showed. Repeating it costs nothing. */
  dismiss: (id: string) => void;
}

export function createNoticeService({ notifications }: Devices): NoticeService {
  const dismissedIds = new Set<string>();

  return {
    show(notice) {
      dismissedIds.delete(notice.id);
      return attempt(`show ${notice.id}`, () => notifications.show(notice));
    },
    dismiss(id) {
      if (dismissedIds.has(id)) return;
      dismissedIds.add(id);
      void attempt(`dismiss ${id}`, () => notifications.dismiss([id]));
    },
  };
}
