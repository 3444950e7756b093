import { isTimed } from '../race/cues';
import type { Step } from '../race/step';
import type { Fix, Race, Run } from '../types/race';
import type { AnalyticsService } from './analytics/analyticsService';
import { attempt } from './attempt';
import type { CompanionService } from './companions/companionService';
import type { AlertNoticeService } from './cues/alertNoticeService';
import type { BackupBellService } from './cues/backupBellService';
import type { CueService } from './cues/cueService';
import type { PhoneStateService } from './cues/phoneStateService';
import type { LostLocationService } from './race/lostLocationService';
import type { TrackingService } from './race/trackingService';
import type { HistoryService } from './runs/historyService';

export type RaceEvents = ReturnType<typeof createRaceEvents>;

interface Followers {
  tracking: TrackingService;
  lostLocation: LostLocationService;
  cues: CueService;
  backupBells: BackupBellService;
  alertNotices: AlertNoticeService;
  phoneState: PhoneStateService;
  companions: CompanionService;
  history: HistoryService;
  analytics: AnalyticsService;
}

/** Everything that follows from a race. The race store is up to date before each event. */
export function createRaceEvents({
  tracking,
  lostLocation,
  cues,
  backupBells,
  alertNotices,
  phoneState,
  companions,
  history,
  analytics,
}: Followers) {
  return {
    started: (race: Race) =>
      inTurn(
        () => tracking.start(),
        () => cues.prepareNext(),
        () => backupBells.update(),
        () => phoneState.readIfDue(),
        () => companions.update(),
        () => analytics.trackStart(race),
      ),

    /** A launch has found a race that was under way. `advanced` comes next. */
    resumed: (fixesThatWokeTheApp: Fix[]) =>
      inTurn(
        () => fixesThatWokeTheApp.length > 0 && tracking.noteFixes(),
        () => tracking.restart(),
      ),

    /** After every catch-up, whether or not anything has changed. */
    advanced: (step: Step) =>
      inTurn(
        () => cues.play(step.cues),
        () => cues.prepareNext(),
        () => backupBells.updateIfDue(),
        () => step.cues.some(isTimed) && backupBells.dismissRung(),
        () => alertNotices.dismissEnded(),
        () => lostLocation.checkIfDue(),
        () => lostLocation.tellIfBack(),
        () => phoneState.readIfDue(),
        () => companions.tapForVerdict(step),
        () => companions.update(),
      ),

    /** A race that is quit before its first bell is discarded, and leaves no run. */
    ended(run: Run | null) {
      const isMiss = run?.endReason === 'missedCutoff';
      inTurn(
        () => run && history.add(run),
        () => !isMiss && cues.hush(),
        () => backupBells.clear(),
        () => (isMiss ? tracking.stopAfterLastCue() : tracking.stop()),
        () => lostLocation.forget(),
        () => companions.update(),
        () => analytics.trackEnd(run),
      );
    },

    /** By "Start in 1 minute". */
    firstBellMoved: () =>
      inTurn(
        () => cues.hush(),
        () => cues.prepareNext(),
        () => backupBells.update(),
        () => companions.update(),
      ),

    /** The runner has left Race over. */
    closed: () => inTurn(() => companions.update()),

    /** At a launch. An earlier process may have died before it had tidied up. */
    foundNoRace: () =>
      inTurn(
        () => tracking.stop(),
        () => backupBells.clear(),
        () => alertNotices.dismissEnded(),
        () => lostLocation.forget(),
        () => companions.update(),
      ),
  };
}

/** A call that throws stops neither the race nor the calls after it. */
function inTurn(...calls: (() => unknown)[]): void {
  for (const call of calls) void attempt('follow the race', call);
}
