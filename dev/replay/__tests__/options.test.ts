import { parseOptions } from '../options';

const parse = (line) => parseOptions([...line.split(' ').filter(Boolean), 'walk.csv']);

test('the default is the classic format', () => {
  expect(parse('').format).toEqual({
    name: 'Replay',
    yardDistanceM: 6706,
    unit: 'km',
    intervalSec: 3600,
    courseType: 'loop',
  });
});

test('--down may be repeated, and may begin before the first bell', () => {
  expect(parse('--down 100-200.5 --down -90--30').downtimes).toEqual([
    { fromS: -90, toS: -30 },
    { fromS: 100, toS: 200.5 },
  ]);
});

test.each([
  ['--yards 3', 'unknown option --yards'],
  ['--yard-m 99', '--yard-m must be from 100 to 100000'],
  ['--yard-m 6,706', 'no comma'],
  ['--interval-min 7.5', '--interval-min must be a whole number from 5 to 240'],
  ['--course track', '--course must be loop or outAndBack'],
  [`--name ${'a'.repeat(41)}`, '--name must have from 1 to 40 characters'],
  ['--first-bell noon', '--first-bell must be an ISO time'],
  ['--first-bell 2027-02-30T08:00:00Z', '--first-bell must be an ISO time'],
  ['--name --yard-m 200', '--name needs a value'],
  ['--down 100', '--down must be FROM-TO'],
  ['--down 200-100', 'ends before it begins'],
  ['--down 0-100 --down 50-150', 'must not overlap'],
  ['--quit-at -300', 'before the race is created'],
  ['--down 0-100 --quit-at 50', 'while the app is down'],
])('%s is refused with its cause', (line, cause) => {
  expect(() => parse(line)).toThrow(cause);
});
