import { watchLink } from '../../modules/watch-link';
import type { Watch } from '../types/companions';

export const watch: Watch = {
  send: async (update) => watchLink?.send(JSON.stringify(update)),
};
