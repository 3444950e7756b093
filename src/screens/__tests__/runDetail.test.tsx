import { screen } from '@testing-library/react-native';
import { saveSampleRun } from '../../../dev/standIns/sampleRun';
import { phoneWithRuns } from '../../../test/builders/pastRuns';
import { button, openCorral, showApp, tap } from '../../../test/builders/testApp';
import { launchPhone } from '../../../test/builders/testRace';
import { HOUR_MS } from '../../utils/time';

async function openLastRun(devices) {
  const race = await phoneWithRuns([3]);
  race.kill();
  const app = await showApp(await race.launch({ devices }));
  await tap(/3 yards/);
  return app;
}

async function openAfterSecondYard(end) {
  const app = await openCorral();
  await app.run({ metres: 200.1, finishingAt: '1:10' });
  await app.run({ metres: 100, from: '5:00', finishingAt: '5:20' });
  await end(app);
  await tap('Done');
  await tap(/1 yard,/);
}

test('a done yard shows its distance, time and rest', async () => {
  await openAfterSecondYard((app) => app.quit());

  expect(screen.getByLabelText('Yard 1, 0.20 km, time 1:10, rest 3:50')).toBeOnTheScreen();
});

test('a yard quit part-way reads "Stopped"', async () => {
  await openAfterSecondYard((app) => app.quit());

  expect(screen.getByLabelText('Yard 2, 0.10 km, time 0:20, Stopped')).toBeOnTheScreen();
});

test('a yard that ran out of time reads "Missed"', async () => {
  await openAfterSecondYard((app) => app.waitUntil('11:00'));

  expect(screen.getByLabelText('Yard 2, 0.10 km, time 5:00, Missed')).toBeOnTheScreen();
});

describe('195 m of a 200 m yard reads 0.19 km', () => {
  let app;

  beforeEach(async () => {
    app = await openCorral();
    await app.run({ metres: 195.1, finishingAt: '1:00' });
  });

  test('while running', () => {
    expect(screen.getByLabelText('Covered: 0.19 km')).toBeOnTheScreen();
  });

  test('as the total', async () => {
    await app.quit();

    expect(screen.getByLabelText('Total distance: 0.19 km')).toBeOnTheScreen();
  });

  test('in the table', async () => {
    await app.waitUntil('6:00');
    await tap('Done');
    await tap(/0 yards,/);

    expect(screen.getByLabelText('Yard 1, 0.19 km, time 5:00, Missed')).toBeOnTheScreen();
  });
});

test('a run begun on 9 January in Auckland reads 9 January in London', async () => {
  const race = await launchPhone({ utcOffsetMs: () => 0 });
  await saveSampleRun(race.phone.sql, {
    id: 'auckland',
    firstBellAt: Date.parse('2027-01-09T08:00+13:00'),
    utcOffsetMs: 13 * HOUR_MS,
    yardsCompleted: 3,
  });
  await race.relaunch();
  await showApp(race);

  await tap(/^9 Jan 2027, 08:00/);

  expect(screen.getByRole('heading', { name: '9 Jan 2027' })).toBeOnTheScreen();
});

test('the actions come before the map and the table', async () => {
  await openLastRun();

  const [first] = screen.getAllByLabelText(/^(Export \.gpx|Route map|Yard 1,)/);

  expect(first).toHaveAccessibleName('Export .gpx');
});

test('the map says how many yards it draws', async () => {
  await showApp(await phoneWithRuns([118]));

  await tap(/118 yards/);

  expect(screen.getByText('Yards drawn: 10 of 119 started')).toBeOnTheScreen();
});

test("the phone's map is given a line for each yard", async () => {
  const StreetMap = jest.fn(() => null);

  await openLastRun({ StreetMap });

  expect(StreetMap.mock.lastCall[0].lines).toHaveLength(4);
});

test('with no map, the route is sketched', async () => {
  await openLastRun({ StreetMap: null });

  expect(screen.getByTestId('route-sketch')).toBeOnTheScreen();
});

test.each([
  ['Export .fit', 'loneyard-2027-01-01-1200-garden.fit', 'application/vnd.ant.fit'],
  ['Export .gpx', 'loneyard-2027-01-01-1200-garden.gpx', 'application/gpx+xml'],
  ['Share result card', 'loneyard-2027-01-01-1200-garden.png', 'image/png'],
])('"%s" shares %s', async (action, name, mimeType) => {
  const app = await openLastRun();

  await tap(action);

  expect(app.phone.log.shared).toMatchObject([{ name, mimeType }]);
});

describe('while an export is under way', () => {
  beforeEach(async () => {
    await openLastRun({ sharing: { share: () => new Promise(() => {}) } });
    await tap('Export .gpx');
  });

  test('its progress shows', () => {
    expect(screen.getByText('Exporting… 100%')).toBeOnTheScreen();
  });

  test('no other can begin', () => {
    expect(button('Export .fit')).toBeDisabled();
  });
});

describe('a run that is opened again during its save to Health', () => {
  beforeEach(async () => {
    const race = await phoneWithRuns([3], { platform: 'ios' });
    race.devices.health.finish = () => new Promise(() => {});
    await showApp(race);
    for (const name of [/3 yards/, 'Save to Health', 'Back', /3 yards/]) await tap(name);
  });

  test('shows that save', () => {
    expect(screen.getByText('Saving to Health… 100%')).toBeOnTheScreen();
  });

  test('cannot be saved a second time', () => {
    expect(button('Save to Health')).toBeDisabled();
  });
});
