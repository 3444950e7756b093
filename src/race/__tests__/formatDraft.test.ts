import { aFormat } from '../../../test/builders/records';
import {
  draftOf,
  emptyDraft,
  problemsOf,
  valuesOf,
  withClassic,
  withDistanceText,
  withUnit,
} from '../formatDraft';

const classic = withClassic(emptyDraft('km'));
const typed = (text, unit) => withDistanceText(withUnit(classic, unit), text);

test('Classic is 6,706 m every hour on a loop', () => {
  expect(valuesOf(classic)).toEqual({
    name: 'Classic',
    yardDistanceM: 6706,
    unit: 'mi',
    intervalSec: 3600,
    courseType: 'loop',
  });
});

test('Classic shows as 4.167 mi', () => {
  expect(classic).toMatchObject({ distanceText: '4.167', unit: 'mi' });
});

test('Classic keeps a name that the runner has typed', () => {
  expect(withClassic({ ...classic, name: 'Orchard' }).name).toBe('Orchard');
});

test.each([
  ['distance', withDistanceText(classic, '3')],
  ['interval', { ...classic, intervalText: '45' }],
  ['course', { ...classic, courseType: 'outAndBack' }],
])('Classic with another %s is called Custom', (_what, draft) => {
  expect(valuesOf(draft).name).toBe('Custom');
});

test('a saved Classic loses its name with its values too', () => {
  const reopened = draftOf(valuesOf(classic), 'km');

  expect(valuesOf(withDistanceText(reopened, '3')).name).toBe('Custom');
});

test('Classic gives a saved Custom its name back', () => {
  const custom = valuesOf(withDistanceText(classic, '3'));

  expect(valuesOf(withClassic(draftOf(custom, 'km'))).name).toBe('Classic');
});

test.each([
  ['0,2', 'km', 200],
  ['6,706', 'km', 6706],
  ['  0.2 ', 'km', 200],
  ['\u00a05\t', 'km', 5000],
  ['٦٫٧', 'km', 6700],
  ['۶٫۷', 'km', 6700],
  ['६.७', 'km', 6700],
  ['６．７', 'km', 6700],
  ['১০,৯', 'km', 10_900],
  ['.5', 'km', 500],
  ['5.', 'km', 5000],
  ['4.167', 'mi', 6706],
  ['0.062', 'mi', 100],
  ['62.137', 'mi', 100_000],
])('"%s" %s is a yard of %i m', (text, unit, metres) => {
  expect(valuesOf(typed(text, unit)).yardDistanceM).toBe(metres);
});

test.each(['', ' ', '.', 'five', '1,000.5', '1.2.3', '1 5', '-1', '1e2', '0x10', '5 km'])(
  '"%s" is not a distance',
  (text) => {
    expect(problemsOf(typed(text, 'km')).distance).toBe('notANumber');
  },
);

test.each(['0', '0.099', '100.001', '9'.repeat(400)])('distance %# is out of range', (text) => {
  expect(problemsOf(typed(text, 'km')).distance).toBe('outOfRange');
});

test('switching the unit converts a preset distance', () => {
  expect(withUnit(classic, 'km').distanceText).toBe('6.706');
});

test('switching the unit keeps the metres of a stored distance', () => {
  const stored = draftOf(aFormat({ yardDistanceM: 1000 }), 'km');

  expect(valuesOf(withUnit(stored, 'mi')).yardDistanceM).toBe(1000);
});

test('switching the unit keeps a number that was just typed', () => {
  expect(valuesOf(withUnit(typed('0,2', 'mi'), 'km')).yardDistanceM).toBe(200);
});

test('0.062 is in range also when miles are chosen after it was typed', () => {
  expect(problemsOf(withUnit(typed('0.062', 'km'), 'mi')).distance).toBeNull();
});

test('switching the unit keeps text that is no number', () => {
  expect(withUnit(typed('1..2', 'km'), 'mi').distanceText).toBe('1..2');
});

test.each([
  ['5', null],
  [' 240 ', null],
  ['60,0', null],
  ['4', 'outOfRange'],
  ['241', 'outOfRange'],
  ['7.5', 'notWhole'],
  ['', 'notWhole'],
])('an interval of "%s" minutes has the problem %s', (intervalText, problem) => {
  expect(problemsOf({ ...classic, intervalText }).interval).toBe(problem);
});

test('a name is trimmed', () => {
  expect(valuesOf({ ...classic, name: '  Orchard ' }).name).toBe('Orchard');
});

test.each([
  ['only spaces', '   ', 'outOfRange'],
  ['one zero-width space', '\u200b', 'outOfRange'],
  ['a joiner and a Hangul filler', '\u200d \u3164', 'outOfRange'],
  ['40 letters', 'a'.repeat(40), null],
  ['40 emoji', '🔔'.repeat(40), null],
  ['41 letters', 'a'.repeat(41), 'outOfRange'],
])('a name of %s', (_what, name, problem) => {
  expect(problemsOf({ ...classic, name }).name).toBe(problem);
});

test('a draft with a problem describes no format', () => {
  expect(valuesOf({ ...classic, intervalText: '3' })).toBeNull();
});
