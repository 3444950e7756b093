import { raceActivity } from '../../modules/race-activity';
import type { LiveActivities, ShownActivity } from '../types/companions';

export const liveActivities: LiveActivities = {
  kind: 'liveActivity',
  list: async () => JSON.parse(await raceActivity().list()) as ShownActivity[],
  start: (attributes, glance) =>
    raceActivity().start(JSON.stringify(attributes), JSON.stringify(glance)),
  update: (id, glance) => raceActivity().update(id, JSON.stringify(glance)),
  end: (id) => raceActivity().end(id),
};
