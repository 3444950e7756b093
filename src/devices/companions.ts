import type { CompanionDevices } from '../types/companions';
import { health } from './health';
import { lockScreen } from './lockScreen';
import { watch } from './watch';

export const companionDevices: CompanionDevices = { lockScreen, watch, health };
