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

/** How much of a yard is covered. An unfinished yard never reads as a whole one. */
export function coveredText(metres: number, yardDistanceM: number, unit: Unit): string {
  const mostM = metres < yardDistanceM ? readingBelowM(yardDistanceM, unit) : yardDistanceM;
  return distanceText(Math.min(metres, mostM), unit);
}

/** The distance that reads one last digit less: 190 m for 200 m in kilometres. */
export function readingBelowM(metres: number, unit: Unit): number {
  const reading = Number(distanceText(metres, unit));
  return (reading - (reading > 10 ? 0.1 : 0.01)) * METRES_PER_UNIT[unit];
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
