import { EventEmitter } from 'node:events';

/** One run of the app's JavaScript. Once it has ended, nothing calls into it again. */
export function createRuntime(system) {
  const events = new EventEmitter();
  let hasEnded = false;

  const after = (ms, callback) => system.after(ms, () => hasEnded || callback());

  function takeFault(name, args = []) {
    const fault = system.faults.find(
      (each) => name.startsWith(each.name) && each.times > 0 && each.when(...args),
    );
    if (fault) fault.times--;
    return fault?.outcome;
  }

  /**
   * Turns plain functions into native calls, which take effect and answer later. Expo runs a
   * module's calls in the order made.
   */
  function nativeCalls(library, functions, { inOrder = true } = {}) {
    let busyUntil = 0;

    async function call(name, work, args) {
      const now = system.clock.now();
      system.calls.push({ at: now, name, args });
      const fault = takeFault(name, args);
      busyUntil = Math.max(now + system.latencyMs(name), inOrder ? busyUntil : 0);
      await new Promise((answer) => fault === 'hangs' || after(busyUntil - now, answer));
      if (fault === 'fails') throw new Error(`${name} failed`);
      return work(...args);
    }

    const calls = Object.entries(functions).map(([name, work]) => [
      name,
      (...args) => call(`${library}.${name}`, work, args),
    ]);
    return Object.fromEntries(calls);
  }

  return {
    after,
    takeFault,
    nativeCalls,
    /** 'foreground', 'background', 'callBegan', 'callEnded', 'earbudDropped' and 'end'. */
    events,
    hasScreen: false,
    end() {
      hasEnded = true;
      system.app = null;
      events.emit('end');
    },
  };
}
