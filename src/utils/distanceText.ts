import type { Unit } from '../types/settings';

export const METRES_PER_UNIT: Record<Unit, number> = { km: 1000, mi: 1609.344 };

/** Two decimals below 10 and one from there, without the unit. */
export function distanceText(metres: number, unit: Unit): string {
  return roundedText(metres, unit, Math.round);
}

/** Rounds up, so that it never reads zero early. */
export function distanceLeftText(metres: number, unit: Unit): string {
  return roundedText(metres, unit, Math.ceil);
}

export function distanceWithUnit(metres: number, unit: Unit): string {
  return `${distanceText(metres, unit)} ${unit}`;
}

/** As a runner would type a yard's distance: 4.167, or 0.2. */
export function exactDistanceText(metres: number, unit: Unit): string {
  return String(Math.round((metres * 1000) / METRES_PER_UNIT[unit]) / 1000);
}

function roundedText(metres: number, unit: Unit, round: (value: number) => number): string {
  const hundredths = round((metres * 100) / METRES_PER_UNIT[unit]);
  if (hundredths < 1000) return (hundredths / 100).toFixed(2);
  return (round((metres * 10) / METRES_PER_UNIT[unit]) / 10).toFixed(1);
}
