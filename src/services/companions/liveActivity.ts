import { glanceAt } from '../../companions/glance';
import { t } from '../../i18n';
import { currentYardNumber } from '../../race/liveRace';
import { cutoffAt } from '../../race/schedule';
import type { Stores } from '../../stores/createStores';
import { raceUnderWay } from '../../stores/raceStore';
import type { LiveActivities, ShownActivity } from '../../types/companions';
import type { Devices } from '../../types/devices';
import type { Race } from '../../types/race';
import { HOUR_MS, MINUTE_MS } from '../../utils/time';
import type { NoticeService } from '../cues/noticeService';
import type { Refresh } from './display';

/** iOS ends an activity at this age, and starts one only for an app in the foreground. */
const LIFETIME_MS = 8 * HOUR_MS;
const RENEW_AFTER_MS = 30 * MINUTE_MS;
const REMINDER_ID = 'renewLockScreen';

/** Keeps exactly one Live Activity for a race under way, and none otherwise. */
export function createActivityRefresh(
  activities: LiveActivities,
  { clock }: Devices,
  stores: Stores,
  notices: NoticeService,
): Refresh {
  let remindedAboutId: string | null = null;

  /** Finds this race's activity, whichever process started it, and ends every other. */
  async function adopt(): Promise<ShownActivity | undefined> {
    const shown = await activities.list();
    const race = raceUnderWay(stores)?.race;
    const [newest] = shown
      .filter(({ raceId, isLive }) => isLive && raceId === race?.id)
      .sort((a, b) => b.startedAt - a.startedAt);
    for (const { id } of shown) {
      if (id !== newest?.id) await activities.end(id);
    }
    return newest;
  }

  async function remindOnce({ id }: ShownActivity): Promise<void> {
    if (id === remindedAboutId) return;
    const words = t('companions.renew', { returnObjects: true });
    if (await notices.show({ id: REMINDER_ID, ...words })) remindedAboutId = id;
  }

  return async () => {
    const activity = await adopt();
    const live = raceUnderWay(stores);
    const { inForeground } = stores.foreground.getState();
    if (inForeground || live?.race.state !== 'corral') notices.dismiss(REMINDER_ID);
    if (!live) return;

    const glance = glanceAt(live, stores.settings.getState().unit);
    if (activity) await activities.update(activity.id, glance);
    if (activity && clock.now() - activity.startedAt <= RENEW_AFTER_MS) return;

    if (inForeground) {
      // The new one comes first: if iOS refuses it, the old one goes on.
      await activities.start({ raceId: live.race.id, startedAt: clock.now() }, glance);
      if (activity) await activities.end(activity.id);
    } else if (activity && isLastRestOf(activity, live.race)) {
      await remindOnce(activity);
    }
  };
}

/** The next rest may not begin until just before its cutoff, so it cannot be counted on. */
function isLastRestOf({ startedAt }: ShownActivity, race: Race): boolean {
  const nextCutoffAt = cutoffAt(race, currentYardNumber(race));
  return race.state === 'corral' && startedAt + LIFETIME_MS <= nextCutoffAt;
}
