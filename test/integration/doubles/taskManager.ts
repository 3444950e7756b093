const ANDROID_HOLDS_EVENTS_MS = 1000;
const ANDROID_TEARS_DOWN_AFTER_MS = 2000;

/** expo-task-manager, after TaskService.java, TaskManagerModule.kt and EXTaskService.m. */
export function createTaskManager(system, wakeApp) {
  const waiting = [];
  let handle = null;

  function execute(taskName, body) {
    if (handle) return void handle(taskName, body);
    waiting.push([taskName, body]);
    wakeApp();
  }

  function load(app) {
    const tasks = new Map();
    const canBeTornDown = !system.isIos && !system.isInForeground;
    let openEvents = 0;

    function tearDownIfIdle() {
      if (openEvents === 0 && !app.hasScreen) app.end();
    }

    async function runTask(taskName, body) {
      openEvents++;
      await tasks.get(taskName)({ data: {}, error: null, ...body });
      openEvents--;
      if (canBeTornDown && openEvents === 0) app.after(ANDROID_TEARS_DOWN_AFTER_MS, tearDownIfIdle);
    }

    app.after(system.isIos ? 0 : ANDROID_HOLDS_EVENTS_MS, () => {
      handle = runTask;
      for (const [taskName, body] of waiting.splice(0)) void runTask(taskName, body);
    });
    app.events.on('end', () => (handle = null));

    return { defineTask: (name, task) => void tasks.set(name, task) };
  }

  return { execute, load };
}
