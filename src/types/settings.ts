export type Unit = 'mi' | 'km';

export interface Settings {
  unit: Unit;
  voice: boolean;
  haptics: boolean;
  /** From 0 to 1. */
  volume: number;
  analytics: boolean;
  installId: string;
}
