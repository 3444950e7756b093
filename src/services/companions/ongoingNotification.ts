import { glanceAt } from '../../companions/glance';
import { VERDICT_WAIT_MS } from '../../race/verdict';
import type { Stores } from '../../stores/createStores';
import { raceUnderWay } from '../../stores/raceStore';
import type { OngoingNotification } from '../../types/companions';
import type { Devices } from '../../types/devices';
import type { Refresh } from './display';

const TIME_TO_REPLACE_MS = 2000;

export function createNotificationRefresh(
  notification: OngoingNotification,
  { clock }: Devices,
  stores: Stores,
): Refresh {
  return () => {
    const live = raceUnderWay(stores);
    if (!live) return notification.hide();

    const face = glanceAt(live, stores.settings.getState().unit).current;
    // Android counts on below zero, so a dead app's notification has to leave at the bell.
    const trueForMs = face.countdownTo === null ? VERDICT_WAIT_MS : face.countdownTo - clock.now();
    return notification.show(face, Math.max(0, trueForMs) + TIME_TO_REPLACE_MS);
  };
}
