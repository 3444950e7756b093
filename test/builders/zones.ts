import { HOUR_MS } from '../../src/utils/time';

export const SPRING_FORWARD_AT = Date.parse('2027-03-14T07:00:00Z');
export const FALL_BACK_AT = Date.parse('2027-11-07T06:00:00Z');

export const newYork = (at) => (at >= SPRING_FORWARD_AT && at < FALL_BACK_AT ? -4 : -5) * HOUR_MS;
export const kathmandu = () => 5.75 * HOUR_MS;
