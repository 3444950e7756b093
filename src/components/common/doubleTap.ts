import type { GestureResponderEvent } from 'react-native';
import { TOUCH_TARGET } from '../../theme/measures';

const DOUBLE_TAP_MS = 500;

// One for the whole app, because a second tap lands on whatever the first has put under the thumb.
let lastTap = { atMs: -Infinity, x: 0, y: 0 };

/** Acts on a tap, unless it is the second half of a double tap. */
export function actOncePerDoubleTap(event: GestureResponderEvent, act: () => void): void {
  const tap = { atMs: event.timeStamp, x: event.nativeEvent.pageX, y: event.nativeEvent.pageY };
  const isSoon = tap.atMs - lastTap.atMs < DOUBLE_TAP_MS;
  const isNear = Math.hypot(tap.x - lastTap.x, tap.y - lastTap.y) < TOUCH_TARGET;
  if (isSoon && isNear) return;
  lastTap = tap;
  act();
}
