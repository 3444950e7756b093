import { readGpx } from '../../../test/builders/readers';
import { aFormat, aRun, aYard } from '../../../test/builders/records';
import { createGpxWriter } from '../gpx';
import { pointAt, run, written } from './twoYards';

function exported(points) {
  return readGpx(written(createGpxWriter(run), [{ yard: aYard(), points }])).trk.trkseg[0].trkpt;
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
