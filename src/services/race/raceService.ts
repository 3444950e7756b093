import { closeLiveRace } from '../../db/liveRace';
import { deleteRace } from '../../db/races';
import { catchUp, nextCatchUpAt, resume, stepTo, type Step } from '../../race/catchUp';
import { isTimed, type Cue } from '../../race/cues';
import { createLiveRace, hasEnded, startInOneMinute, type LiveRace } from '../../race/liveRace';
import { firstBellAfter } from '../../race/schedule';
import { quitRace } from '../../race/verdict';
import type { Stores } from '../../stores/createStores';
import { raceUnderWay } from '../../stores/raceStore';
import type { Devices } from '../../types/devices';
import type { EpochMs, Fix, Format } from '../../types/race';
import { createAlarm } from '../alarm';
import type { BackupBellService } from '../cues/backupBellService';
import type { CueService } from '../cues/cueService';
import type { PermissionService } from '../setup/permissionService';
import { createRaceRecorder } from './raceRecorder';
import type { SaveService } from '../storage/saveService';

export interface RaceService {
  /**
   * Resolves to whether a race is now under way: none starts without precise location. The first
   * bell is the next interval boundary of the local clock, unless one is given.
   */
  start: (format: Format, firstBellAt?: EpochMs) => Promise<boolean>;
  /** Takes up a stored race at launch, with any fixes that woke the app. */
  resume: (stored: LiveRace, fixes: Fix[]) => Promise<void>;
  /** Brings the race up to now. Resolves once the changes are written, or the write has failed. */
  catchUp: (fixes?: Fix[]) => Promise<void>;
  /** Only before the first bell. */
  startInOneMinute: () => void;
  /** Before the first bell, this discards the race. */
  quit: () => void;
  /** Leaves Race over. */
  close: () => void;
}

interface Helpers {
  saves: SaveService;
  cues: CueService;
  backups: BackupBellService;
  permissions: PermissionService;
}

export function createRaceService(
  { clock, phoneInfo }: Devices,
  stores: Stores,
  { saves, cues, backups, permissions }: Helpers,
): RaceService {
  const record = createRaceRecorder(saves);
  const alarm = createAlarm(clock, () => void catchUpNow());

  async function play(cue: Cue): Promise<void> {
    const hasPlayed = await cues.play(cue);
    if (hasPlayed && isTimed(cue)) backups.confirmPlayed(cue);
  }

  async function take(step: Step): Promise<void> {
    for (const cue of step.cues) void play(cue);
    if (hasEnded(step.live.race)) alarm.clear();
    else alarm.setFor(nextCatchUpAt(step.live, clock.now()));
    const saving = record(step);
    stores.race.setState({ live: step.live });
    await saving;
  }

  async function catchUpNow(fixes: Fix[] = []): Promise<void> {
    const live = raceUnderWay(stores);
    if (live) await take(catchUp(live, fixes, clock.now()));
  }

  /** A tap may come between a bell and its wake-up. */
  function caughtUpRace(): LiveRace | null {
    void catchUpNow();
    return raceUnderWay(stores);
  }

  function discard({ race }: LiveRace): void {
    alarm.clear();
    void saves.save((sql) => deleteRace(sql, race.id));
    stores.race.setState({ live: null });
  }

  return {
    async start(format, firstBellAt) {
      const status = await permissions.refresh();
      if (raceUnderWay(stores)) return true;
      if (status?.location !== 'granted') return false;

      const now = clock.now();
      const bellAt = firstBellAt ?? firstBellAfter(now, format.intervalSec, clock.utcOffsetMs);
      void take(stepTo(createLiveRace(phoneInfo.newId(), format, bellAt, now)));
      return true;
    },
    resume: (stored, fixes) => take(resume(stored, fixes, clock.now())),
    catchUp: catchUpNow,
    startInOneMinute() {
      const live = caughtUpRace();
      if (!live || live.yard) return;
      cues.hush();
      void take(stepTo(startInOneMinute(live, clock.now())));
    },
    quit() {
      const live = caughtUpRace();
      if (!live) return;
      cues.hush();
      if (live.yard) void take(stepTo(quitRace(live, clock.now())));
      else discard(live);
    },
    close() {
      const { live } = stores.race.getState();
      if (!live || !hasEnded(live.race)) return;
      void saves.save(closeLiveRace);
      stores.race.setState({ live: null });
    },
  };
}
