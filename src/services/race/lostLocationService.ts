import { t } from '../../i18n';
import { locationProblem, type LocationProblem } from '../../race/readiness';
import type { Stores } from '../../stores/createStores';
import { raceUnderWay } from '../../stores/raceStore';
import type { Devices } from '../../types/devices';
import { attempt } from '../attempt';
import type { CueService } from '../cues/cueService';
import type { PermissionService } from '../setup/permissionService';

const CHECK_EVERY_MS = 10_000;

/** Tells the runner, aloud and on the lock screen, when a race is left without GPS, and why. */
export interface LostLocationService {
  /** Asks the phone now. */
  check: () => Promise<void>;
  /** Android sends no word when location is switched off or on, so this asks now and then. */
  checkIfDue: () => void;
  forget: () => void;
}

export function createLostLocationService(
  { clock, notifications }: Devices,
  stores: Stores,
  { permissions, cues }: { permissions: PermissionService; cues: CueService },
): LostLocationService {
  let checkedAt = -Infinity;
  let told: LocationProblem | null = null;

  function tell(problem: LocationProblem | null): void {
    if (problem === told) return;
    told = problem;
    if (!problem) return;

    const title = t('permissions.cannotTrack');
    const body = t(`permissions.problem.${problem}`);
    cues.warn(title);
    void attempt('show a notice', () => notifications.show({ id: 'locationLost', title, body }));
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
      if (!live || now - checkedAt < CHECK_EVERY_MS) return;
      const haveFixesStopped = now - (live.lastUsableFixAt ?? live.createdAt) >= CHECK_EVERY_MS;
      if (haveFixesStopped || told) void check();
    },
    forget: () => tell(null),
  };
}
