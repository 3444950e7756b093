import { t } from '../../i18n';
import { locationProblem, type LocationProblem } from '../../race/readiness';
import type { Stores } from '../../stores/createStores';
import { raceUnderWay } from '../../stores/raceStore';
import type { Devices } from '../../types/devices';
import type { EpochMs } from '../../types/race';
import { hasPassed } from '../../utils/time';
import type { CueService } from '../cues/cueService';
import type { NoticeService } from '../cues/noticeService';
import type { PermissionService } from '../setup/permissionService';

const NOTICE_ID = 'locationLost';
const CHECK_EVERY_MS = 10_000;

/** Tells the runner, aloud and on the lock screen, when a race is left without GPS, and why. */
export interface LostLocationService {
  /** Asks the phone now. */
  check: () => Promise<void>;
  /** Android sends no word when location is switched off or on, so this asks now and then. */
  checkIfDue: () => void;
  /** Says once that fixes have returned, unless the race's own alert is going to. */
  tellIfBack: () => void;
  forget: () => void;
}

interface Helpers {
  permissions: PermissionService;
  cues: CueService;
  notices: NoticeService;
}

export function createLostLocationService(
  { clock }: Devices,
  stores: Stores,
  { permissions, cues, notices }: Helpers,
): LostLocationService {
  let checkedAt = -Infinity;
  let told: LocationProblem | null = null;
  let lossToldAt: EpochMs | null = null;

  function tell(problem: LocationProblem | null): void {
    const isNew = problem !== told;
    told = problem;
    if (!problem) return notices.dismiss(NOTICE_ID);
    if (!isNew) return;

    lossToldAt = clock.now();
    cues.play([{ kind: 'noGps' }]);
    const body = t(`permissions.problem.${problem}`);
    void notices.show({ id: NOTICE_ID, title: t('permissions.cannotTrack'), body });
  }

  async function check(): Promise<void> {
    checkedAt = clock.now();
    const status = await permissions.refresh();
    if (raceUnderWay(stores)) tell(locationProblem(status, stores.tracking.getState().status));
  }

  return {
    check,
    checkIfDue() {
      const live = raceUnderWay(stores);
      const now = clock.now();
      if (!live || !hasPassed(CHECK_EVERY_MS, checkedAt, now)) return;
      const haveFixesStopped = now - (live.lastUsableFixAt ?? live.createdAt) >= CHECK_EVERY_MS;
      if (haveFixesStopped || told) void check();
    },
    tellIfBack() {
      const live = raceUnderWay(stores);
      if (live?.alerts.toldAt.noGps) lossToldAt = null;
      if (lossToldAt === null || told || (live?.lastUsableFixAt ?? 0) <= lossToldAt) return;
      lossToldAt = null;
      cues.play([{ kind: 'gpsBack' }]);
    },
    forget() {
      lossToldAt = null;
      tell(null);
    },
  };
}
