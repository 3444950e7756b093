import type { Services } from '../../src/services/createServices';
import { raceUnderWay } from '../../src/stores/raceStore';
import type { EpochMs } from '../../src/types/race';
import { createFakePhone, type FakePhone } from '../../test/fakes/fakePhone';
import { createNodeClock, settle } from '../../test/fakes/nodeClock';
import { CREATED_AT_S, type ReplayOptions } from './options';
import type { Delivery } from './trace';

export interface ReplayedRace {
  phone: FakePhone;
  services: Services;
}

interface Happening {
  at: EpochMs;
  /** Orders what shares an instant, so that only fixes strictly inside a downtime are lost. */
  rank: number;
  happen: () => Promise<void>;
}

const RANK = { launch: 0, fixes: 1, quit: 2, kill: 3, instantRelaunch: 4 };

/** Runs one whole race through the app's services, and for two intervals beyond its end. */
export async function replayRace(
  deliveries: Delivery[],
  { format, firstBellAt, downtimes, quitAtS }: ReplayOptions,
): Promise<ReplayedRace> {
  const instant = (seconds: number) => firstBellAt + Math.round(seconds * 1000);
  const clock = createNodeClock(instant(CREATED_AT_S));
  const phone = createFakePhone({ clock });
  let { services } = await phone.launch();
  await services.race.start({ ...format, id: 'replay', isDefault: false }, firstBellAt);
  await settle();

  const kill = async () => phone.kill();
  const launch = async () => void ({ services } = await phone.launch());
  async function quit(): Promise<void> {
    services.race.quit();
    await settle();
  }

  const happenings: Happening[] = [
    ...deliveries.map(({ at, fixes }) => ({
      at,
      rank: RANK.fixes,
      happen: () => phone.deliver(fixes),
    })),
    ...downtimes.flatMap(({ fromS, toS }) => [
      { at: instant(fromS), rank: RANK.kill, happen: kill },
      {
        at: instant(toS),
        rank: fromS === toS ? RANK.instantRelaunch : RANK.launch,
        happen: launch,
      },
    ]),
    ...(quitAtS === null ? [] : [{ at: instant(quitAtS), rank: RANK.quit, happen: quit }]),
  ];
  for (const { at, happen } of happenings.sort((a, b) => a.at - b.at || a.rank - b.rank)) {
    await clock.advanceTo(at);
    await happen();
  }

  const intervalMs = format.intervalSec * 1000;
  while (raceUnderWay(services.stores)) {
    await clock.advanceTo(clock.now() + intervalMs);
  }
  await clock.advanceTo(clock.now() + 2 * intervalMs);
  return { phone, services };
}
