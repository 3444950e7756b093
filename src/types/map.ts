import type { Position } from './race';

export interface RouteProps {
  lines: Position[][];
  start: Position;
  colour: string;
}
