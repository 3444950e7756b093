import { createStandInWatch } from '../../dev/standIns/standInWatch';
import type {
  CompanionDevices,
  Face,
  Glance,
  Health,
  LiveActivities,
  OngoingNotification,
  ShownActivity,
  WorkoutOutline,
  WorkoutYard,
  WristUpdate,
} from '../../src/types/companions';
import { timeOfDay } from '../../src/utils/timeText';

interface Options {
  /** True makes it an iPhone, with a Live Activity in place of Android's notification. */
  hasHealth: boolean;
  onReceive?: (name: string, line: string) => void;
}

type Report = (line: string) => void;
type SavedWorkout = WorkoutOutline & { yards: WorkoutYard[] };

/** A lock screen, a watch and Health. They outlive the app, and record what it sends them. */
export function createFakeCompanions({ hasHealth, onReceive }: Options) {
  const lockScreen = createFakeLockScreen((face) => onReceive?.('Lock screen', faceLine(face)));
  const health = createFakeHealth(hasHealth, (line) => onReceive?.('Health', line));
  const updates: WristUpdate[] = [];
  const watch = createStandInWatch((update) => {
    updates.push(update);
    onReceive?.('Watch', faceLine(update.glance?.current));
  });

  const devices: CompanionDevices = {
    lockScreen: hasHealth ? lockScreen.iosDevice : lockScreen.androidDevice,
    watch: watch.device,
    health: health.device,
  };

  return {
    devices,
    lockScreen,
    watch: { ...watch, updates },
    health,
    forget() {
      lockScreen.calls.length = 0;
      updates.length = 0;
      health.workoutsById.clear();
    },
  };
}

function faceLine(face: Face | undefined): string {
  if (!face) return 'No race';
  const until = face.countdownTo === null ? '' : ` (${timeOfDay(face.countdownTo, true).value})`;
  return `${face.title} · ${face.caption}${until} · ${face.distance}`;
}

function createFakeLockScreen(onChange: (face: Face | undefined) => void) {
  const calls: string[] = [];
  const activities = new Map<string, ShownActivity & { glance: Glance }>();
  let notification: { face: Face; forMs: number } | null = null;
  let startedCount = 0;

  function record(call: string): void {
    calls.push(call);
    onChange(notification?.face ?? [...activities.values()].at(-1)?.glance.current);
  }

  const iosDevice: LiveActivities = {
    kind: 'liveActivity',
    list: async () =>
      [...activities.values()].map(({ id, raceId, startedAt, isLive }) => ({
        id,
        raceId,
        startedAt,
        isLive,
      })),
    async start(attributes, glance) {
      const id = `activity-${++startedCount}`;
      activities.set(id, { ...attributes, id, isLive: true, glance });
      record('start');
    },
    async update(id, glance) {
      const activity = activities.get(id);
      if (activity?.isLive) activity.glance = glance;
      record('update');
    },
    async end(id) {
      activities.delete(id);
      record('end');
    },
  };

  const androidDevice: OngoingNotification = {
    kind: 'notification',
    async show(face, forMs) {
      notification = { face, forMs };
      record('show');
    },
    async hide() {
      notification = null;
      record('hide');
    },
  };

  return {
    iosDevice,
    androidDevice,
    calls,
    activities: () => [...activities.values()],
    notification: () => notification,
  };
}

function createFakeHealth(isAvailable: boolean, report: Report) {
  const workoutsById = new Map<string, SavedWorkout>();
  const state = { allows: true, draft: null as SavedWorkout | null };

  function draft(): SavedWorkout {
    if (!state.draft) throw new Error('No workout has begun.');
    return state.draft;
  }

  const device: Health = {
    isAvailable,
    requestAccess: async () => state.allows,
    begin: async (outline) => void (state.draft = { ...outline, yards: [] }),
    addYard: async (yard) => void draft().yards.push(yard),
    async finish() {
      const { sync, yards } = draft();
      const savedVersion = workoutsById.get(sync.id)?.sync.version ?? -Infinity;
      if (sync.version > savedVersion) workoutsById.set(sync.id, draft());
      state.draft = null;
      const points = yards.reduce((sum, { route }) => sum + route.length, 0);
      report(`Running workout · segments: ${yards.length} · route points: ${points}`);
    },
    discard: async () => void (state.draft = null),
  };

  return { device, state, workoutsById, workouts: () => [...workoutsById.values()] };
}
