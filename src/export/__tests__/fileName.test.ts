import { aFormat, aRun } from '../../../test/builders/records';
import { HOUR_MS } from '../../utils/time';
import { fileNameOf } from '../fileName';

test.each([
  ['Classic', 'loneyard-2027-01-09-0800-classic.gpx'],
  [`../Big's <yard> & "dog"\u0007`, 'loneyard-2027-01-09-0800-big-s-yard-dog.gpx'],
  ['Skogsløp 마당', 'loneyard-2027-01-09-0800-skogsløp-마당.gpx'],
  ['❤️🔔', 'loneyard-2027-01-09-0800.gpx'],
])('a format named %j is exported as %s', (name, fileName) => {
  expect(fileNameOf(aRun({ formatSnapshot: aFormat({ name }) }), 'gpx')).toBe(fileName);
});

test('a file is named by the date and time of the place where the run began', () => {
  const run = aRun({
    firstBellAt: Date.parse('2027-01-09T07:30+13:00'),
    utcOffsetMs: 13 * HOUR_MS,
  });

  expect(fileNameOf(run, 'fit')).toBe('loneyard-2027-01-09-0730-garden.fit');
});
