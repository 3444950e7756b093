import { parseTrace } from '../trace';

const HEADER = 't_ms,lat,lon,accuracy_m,speed_mps,altitude_m';
const BELL = 1_000_000;
const parse = (...lines) => parseTrace(lines.join('\n'), BELL);

test('an empty accuracy is 5 m, and an empty speed or altitude is unknown', () => {
  expect(parse(HEADER, '0,52.3,4.8,,,')[0].fixes).toEqual([
    { t: BELL, lat: 52.3, lon: 4.8, accuracyM: 5, speedMps: null, altitudeM: null },
  ]);
});

test('a row whose time has passed is delivered at once', () => {
  const deliveries = parse(HEADER, '5000,52,4,,,', '2000,52,4,,,');

  expect(deliveries.map(({ at }) => at - BELL)).toEqual([5000, 5000]);
});

test('neighbouring rows that share a delivery time arrive as a batch', () => {
  const deliveries = parse(
    `${HEADER},delivered_ms`,
    '0,52,4,,,,9000',
    '1000,52,4,,,,9000',
    '9000,52,4,,,,',
  );

  expect(deliveries.map(({ fixes }) => fixes.length)).toEqual([2, 1]);
});

test('a file saved by a spreadsheet reads the same', () => {
  const saved = `\ufeff${HEADER}\r\n"0", 52.3 ,4.8,,,\r\n,,,,,\r\n\r\n`;

  expect(parse(saved)).toEqual(parse(HEADER, '0,52.3,4.8,,,'));
});

test.each([
  [[''], 'the file is empty'],
  [['time,lat,lon', '0,52,4'], 'no t_ms column'],
  [[HEADER, '0,52,4,,,', '1000,north,4,,,'], 'line 3: lat must be a number'],
  [[HEADER, '0,,4,,,'], 'line 2: lat must be a number'],
])('%j is refused with its cause', (lines, cause) => {
  expect(() => parse(...lines)).toThrow(cause);
});
