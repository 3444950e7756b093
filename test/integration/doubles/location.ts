import { CHAIR, travel } from '../../../dev/standIns/course';
import { createLocationPermission } from './locationPermission';

const Accuracy = { Balanced: 3, High: 4, Highest: 5, BestForNavigation: 6 };
const IOS_PAUSES_AFTER_MS = 10 * 60_000;
const IOS_RELAUNCHES_AFTER_M = 500;

/** expo-location, after LocationTaskConsumer.kt and EXLocationTaskConsumer.m as we patch them. */
export function createLocation(system, runner, tasks) {
  const permission = createLocationPermission(system);
  const held = [];
  let task = null;
  let hasForegroundService = false;
  let isHostPaused = false;
  let lastReportedAt = 0;
  let lastMovedAt = system.clock.now();
  let diedAtM = 0;

  function isTracking() {
    if (!task || !system.isLocationOn || !permission.isGranted()) return false;
    if (system.isInForeground) return true;
    if (!system.isIos) return hasForegroundService || permission.isAlways();
    if (!system.app)
      return permission.isAlways() && runner.roadM - diedAtM > IOS_RELAUNCHES_AFTER_M;
    const hasRested = system.clock.now() - lastMovedAt > IOS_PAUSES_AFTER_MS;
    task.isPaused ||= hasRested && (task.options.pausesUpdatesAutomatically ?? true);
    return !task.isPaused;
  }

  function takeFix() {
    const { lat, lon } = travel(CHAIR, 0, runner.roadM);
    const best = system.isIos ? Accuracy.Highest : Accuracy.BestForNavigation;
    return {
      timestamp: system.clock.now() + system.fixesAreAheadMs + (system.isIos ? 0.4 : 0),
      coords: {
        latitude: lat,
        longitude: lon,
        accuracy: task.options.accuracy >= best ? 4 : 100,
        speed: runner.speedMps,
        altitude: 2,
        altitudeAccuracy: 3,
      },
    };
  }

  function report() {
    if (held.length === 0) return;
    lastReportedAt = held.at(-1).timestamp;
    tasks.execute(task.name, { data: { locations: held.splice(0) } });
  }

  function everySecond() {
    system.after(1000, everySecond);
    runner.roadM += runner.speedMps;
    if (runner.speedMps > 0) lastMovedAt = system.clock.now();
    if (!isTracking() || !system.seesTheSky) return;
    held.push(takeFix());
    const intervalMs = isHostPaused ? (task.options.deferredUpdatesInterval ?? 0) : 0;
    if (Math.abs(held.at(-1).timestamp - lastReportedAt) >= intervalMs) report();
  }
  system.after(1000, everySecond);

  const trackingCalls = {
    hasStartedLocationUpdatesAsync: (name) => task?.name === name,
    startLocationUpdatesAsync(name, options) {
      if (!permission.isGranted()) throw new Error('Not authorized to use location services');
      if (system.isIos && !system.isLocationOn) throw new Error('Location services are disabled');
      if (options.foregroundService && !system.isInForeground) {
        throw new Error('A foreground service cannot be started in the background');
      }
      task = { name, options };
      hasForegroundService = !system.isIos && Boolean(options.foregroundService);
    },
    stopLocationUpdatesAsync(name) {
      if (task?.name !== name) throw new Error(`Task '${name}' not found`);
      task = null;
      hasForegroundService = false;
      held.length = 0;
    },
  };

  return {
    isTracking,
    hasForegroundService: () => hasForegroundService,
    outlivesItsScreen: () =>
      hasForegroundService && !task.options.foregroundService.killServiceOnDestroy,
    onProcessDied() {
      permission.lapse();
      held.length = 0;
      hasForegroundService = false;
      isHostPaused = false;
      diedAtM = runner.roadM;
    },
    /** Only iOS tells the task. */
    switchOff() {
      system.isLocationOn = false;
      if (system.isIos) tasks.execute(task.name, { error: { code: 1, message: 'Denied' } });
    },
    switchOn: () => void (system.isLocationOn = true),
    load(app) {
      app.events.on('background', () => (isHostPaused = true));
      app.events.on('foreground', () => {
        isHostPaused = false;
        report();
      });
      return {
        Accuracy,
        ActivityType: { Other: 1, Fitness: 3 },
        PermissionStatus: { GRANTED: 'granted', UNDETERMINED: 'undetermined', DENIED: 'denied' },
        ...app.nativeCalls('location', { ...permission.calls, ...trackingCalls }),
      };
    },
  };
}
