import { t } from '../../i18n';
import { currentAlertCue } from '../../race/alerts';
import { firstGapFor } from '../../race/cues';
import type { Stores } from '../../stores/createStores';
import { raceUnderWay } from '../../stores/raceStore';
import { ALERT_CUE_KINDS, type AlertCueKind } from '../../types/cues';
import type { Devices } from '../../types/devices';
import { cueWords } from './cueWords';
import type { NoticeService } from './noticeService';

const AFTER_SOUND_AND_WORDS_MS = 8000;

/** Rings an alert as a notification where the app's own sound may not reach the runner. */
export interface AlertNoticeService {
  backUp: (kind: AlertCueKind, wasHeard: boolean) => void;
  dismissEnded: () => void;
}

export function createAlertNoticeService(
  { clock }: Devices,
  stores: Stores,
  notices: NoticeService,
): AlertNoticeService {
  function holds(kind: AlertCueKind): boolean {
    const live = raceUnderWay(stores);
    return live !== null && currentAlertCue(live) === kind;
  }

  function ring(kind: AlertCueKind): void {
    const body = holds(kind) && cueWords({ kind }, stores, clock.now());
    if (body) void notices.show({ id: kind, kind, title: t('common.appName'), body });
  }

  return {
    backUp(kind, wasHeard) {
      if (!wasHeard) return ring(kind);
      // A runner who slept through the bell may not be hearing the app at all.
      if (kind !== 'notStarted') return;
      const afterWordsAt = clock.now() + AFTER_SOUND_AND_WORDS_MS;
      clock.wakeAt(firstGapFor(kind, raceUnderWay(stores), afterWordsAt), () => ring(kind));
    },
    dismissEnded() {
      for (const kind of ALERT_CUE_KINDS) if (!holds(kind)) notices.dismiss(kind);
    },
  };
}
