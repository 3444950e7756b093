import { t } from '../i18n';
import type { Unit } from '../types/settings';
import { distanceLeftText } from './distanceText';

/** Feet and not yards, because here a yard is a lap. */
const SMALL_UNITS = {
  km: { unit: 'm', metres: 1 },
  mi: { unit: 'ft', metres: 0.3048 },
} as const;

/** The distance left, rounded up: in metres or feet once it is under a thousand of them. */
export function toGoFigure(metres: number, unit: Unit): { value: string; unit: Unit | 'm' | 'ft' } {
  const small = SMALL_UNITS[unit];
  const count = Math.ceil(metres / small.metres);
  if (count < 1000) return { value: String(count), unit: small.unit };
  return { value: distanceLeftText(metres, unit), unit };
}

/** "60 metres to go". */
export function toGoWords(metres: number, system: Unit): string {
  const { value, unit } = toGoFigure(metres, system);
  return t(`cues.toGo.${unit}`, { count: Number(value) });
}
