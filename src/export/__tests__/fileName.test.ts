import { aFormat, aRun } from '../../../test/builders/records';
import { fileNameOf } from '../fileName';

test.each([
  ['Classic', 'loneyard-2027-01-09-classic.gpx'],
  [`../Big's <yard> & "dog"\u0007`, 'loneyard-2027-01-09-big-s-yard-dog.gpx'],
  ['Skogsløp 마당', 'loneyard-2027-01-09-skogsløp-마당.gpx'],
  ['❤️🔔', 'loneyard-2027-01-09.gpx'],
])('a format named %j is exported as %s', (name, fileName) => {
  const run = aRun({
    firstBellAt: Date.parse('2027-01-09T23:30'),
    formatSnapshot: aFormat({ name }),
  });

  expect(fileNameOf(run, 'gpx')).toBe(fileName);
});
