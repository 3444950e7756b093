import { t } from '../../i18n';
import { gpsSignal } from '../../race/gpsSignal';
import { locationProblem } from '../../race/readiness';
import type { Stores } from '../../stores/createStores';
import { raceUnderWay } from '../../stores/raceStore';
import type { Devices } from '../../types/devices';
import { attempt } from '../attempt';
import type { CueService } from '../cues/cueService';
import type { PermissionService } from '../setup/permissionService';

const CHECK_EVERY_MS = 15_000;

/** Tells the runner, aloud and on the lock screen, when a race is left without GPS. */
export function watchForLostLocation(
  { clock, notifications }: Devices,
  stores: Stores,
  { permissions, cues }: { permissions: PermissionService; cues: CueService },
): void {
  let checkedAt = -Infinity;

  function warn(body: string): void {
    const title = t('permissions.cannotTrack');
    cues.warn(title);
    void attempt('show a notice', () => notifications.show({ id: 'locationLost', title, body }));
  }

  // Android sends no word when location is switched off. The fixes just stop.
  stores.race.subscribe(({ live }) => {
    const now = clock.now();
    if (!live || gpsSignal(live, now) !== 'weak' || now - checkedAt < CHECK_EVERY_MS) return;
    checkedAt = now;
    void permissions.refresh();
  });

  stores.permissions.subscribe(({ status }, before) => {
    const problem = status && locationProblem(status);
    const isNew = status?.location !== before.status?.location;
    if (!problem || !isNew || !raceUnderWay(stores)) return;
    warn(t(`permissions.problem.${problem}`));
  });

  stores.app.subscribe(({ tracking }, before) => {
    if (tracking !== 'failedToStart' || tracking === before.tracking) return;
    warn(t('race.trackingFailed'));
  });
}
