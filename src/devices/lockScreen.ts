import { Platform } from 'react-native';
import type { LockScreen } from '../types/companions';
import { liveActivities } from './liveActivities';
import { ongoingNotification } from './ongoingNotification';

export const lockScreen: LockScreen = Platform.OS === 'ios' ? liveActivities : ongoingNotification;
