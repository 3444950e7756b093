import { screen } from '@testing-library/react-native';
import { phoneWithRuns } from '../../../test/builders/pastRuns';
import { button, openCorral, showApp, tap } from '../../../test/builders/testApp';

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
  ['Export .fit', 'loneyard-2027-01-01-garden.fit', 'application/vnd.ant.fit'],
  ['Export .gpx', 'loneyard-2027-01-01-garden.gpx', 'application/gpx+xml'],
  ['Share result card', 'loneyard-2027-01-01-garden.png', 'image/png'],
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
