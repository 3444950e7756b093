import { t } from '../i18n';
import type { Unit } from '../types/settings';
import { distanceLeftText } from './distanceText';

/** "60 metres to go". Short distances are in metres for everyone: here a yard is a lap. */
export function toGoWords(metres: number, unit: Unit): string {
  if (metres < 1000) return t('cues.toGo.metres', { count: Math.ceil(metres) });
  return t(`cues.toGo.${unit}`, { count: Number(distanceLeftText(metres, unit)) });
}
