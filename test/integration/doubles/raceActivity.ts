import { randomUUID } from 'node:crypto';

const LIFETIME_MS = 8 * 3_600_000;

/** modules/race-activity. Activities outlive the app, and iOS freezes them after 8 hours. */
export function createRaceActivity(system) {
  const activities = new Map();
  const isLive = ({ requestedAt }) => system.clock.now() < requestedAt + LIFETIME_MS;

  const calls = {
    list() {
      const shown = [...activities].map(([id, activity]) => ({
        id,
        ...activity.attributes,
        isLive: isLive(activity),
      }));
      return JSON.stringify(shown);
    },
    start(attributesJson, glanceJson) {
      if (!system.isInForeground) throw new Error('Target is not foreground');
      activities.set(randomUUID(), {
        requestedAt: system.clock.now(),
        attributes: JSON.parse(attributesJson),
        glance: JSON.parse(glanceJson),
      });
    },
    update(id, glanceJson) {
      const activity = activities.get(id);
      if (activity && isLive(activity)) activity.glance = JSON.parse(glanceJson);
    },
    end: (id) => void activities.delete(id),
  };

  return {
    glances: () => [...activities.values()].map(({ glance }) => glance),
    load: (app) => app.nativeCalls('activity', calls, { inOrder: false }),
  };
}
