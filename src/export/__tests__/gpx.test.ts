import { travel } from '../../../dev/standIns/course';
import { readGpx } from '../../../test/builders/readers';
import { aFormat, aRun, aYard, FIRST_BELL_AT } from '../../../test/builders/records';
import { metresBetween } from '../../race/distance/geodesic';
import { createGpxWriter } from '../gpx';
import { pointAt, run, written } from './twoYards';

function exported(points, ofRun = run) {
  return readGpx(written(createGpxWriter(ofRun), [{ yard: aYard(), points }])).trk.trkseg[0].trkpt;
}

const nameRead = (name) =>
  readGpx(written(createGpxWriter(aRun({ formatSnapshot: aFormat({ name }) })))).trk.name;

test('each yard is a segment of its own points', () => {
  const { trkseg } = readGpx(written(createGpxWriter(run))).trk;

  expect(trkseg.map((segment) => segment.trkpt.length)).toEqual([3, 2]);
});

test('the elevation comes before the time, as the schema demands', () => {
  expect(written(createGpxWriter(run)).toString()).toContain(
    '<ele>-3.2</ele><time>2027-01-09T08:00:00Z</time>',
  );
});

test('an unknown altitude is left out', () => {
  expect(exported([pointAt(0, 0)])[0]).not.toHaveProperty('ele');
});

test('bells at 01:00 EDT and 01:00 EST are an hour apart', () => {
  const bells = ['2027-11-07T01:00-04:00', '2027-11-07T01:00-05:00'];

  const points = exported(bells.map((bell) => ({ ...pointAt(0, 0), t: Date.parse(bell) })));

  expect(points.map(({ time }) => time)).toEqual(['2027-11-07T05:00:00Z', '2027-11-07T06:00:00Z']);
});

test.each([
  [1e-7, '0.0000001'],
  [180, '-180.0000000'],
  [179.99999999, '-180.0000000'],
])('longitude %d is written as %s', (lon, text) => {
  expect(exported([{ ...pointAt(0, 0), lon }])[0].lon).toBe(text);
});

test('a name with markup, quotes and an emoji stays text', () => {
  const name = `</name> & "Big's" 🔔 ]]>`;

  expect(nameRead(name)).toBe(name);
});

test('characters that XML cannot hold become spaces', () => {
  expect(nameRead('a\u0007b\ud83dc\uffffd')).toBe('a b c d');
});

describe('a yard with a wavering point for every second of its hour', () => {
  const longRun = aRun({ yardsCompleted: 120 });
  const lengthOf = (line) =>
    line.slice(1).reduce((sum, to, i) => sum + metresBetween(line[i], to), 0);

  // Every number is as wide as it gets: south, far west, high up and between seconds.
  let place = { lat: -45, lon: -170 };
  const points = Array.from({ length: 3600 }, (_, second) => {
    place = travel(place, second / 10 + 15 * Math.sin(second ** 2), 6706 / 3600);
    return { ...place, t: FIRST_BELL_AT + second * 1000 + 123, altitudeM: 1234.5 };
  });

  test('takes under 25 MB when run 120 times', () => {
    expect(120 * createGpxWriter(longRun).yard(aYard(), points).length).toBeLessThan(25e6);
  });

  test('keeps its length within 0.5% when run 120 times', () => {
    const line = exported(points, longRun).map(({ lat, lon }) => ({ lat: +lat, lon: +lon }));

    expect(lengthOf(line) / lengthOf(points)).toBeGreaterThan(0.995);
  });

  test('keeps every point when run 60 times', () => {
    expect(exported(points, aRun({ yardsCompleted: 60 }))).toHaveLength(3600);
  });
});
