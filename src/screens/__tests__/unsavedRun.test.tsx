import { screen } from '@testing-library/react-native';
import { fillDisk } from '../../../test/builders/disk';
import { openCorral, tap } from '../../../test/builders/testApp';
import { muteWarnings } from '../../../test/builders/testRace';

muteWarnings();

let app;
let freeDisk;

beforeEach(async () => {
  app = await openCorral();
  await app.run({ metres: 201, finishingAt: '1:00' });
  freeDisk = await fillDisk(app);
  for (const minute of [5, 10, 15]) {
    await app.run({ metres: 201, from: `${minute}:00`, finishingAt: `${minute + 1}:30` });
  }
  await app.quit();
  await tap('Done');
  await tap(/4 yards,/);
});

test('a run that a full disk holds up says "Not saved yet"', () => {
  expect(screen.getByText('Not saved yet')).toBeOnTheScreen();
});

test('it shows no rows that may be false', () => {
  expect(screen.queryAllByLabelText(/^Yard \d, /)).toHaveLength(0);
});

test('once it is saved, its rows are right', async () => {
  await freeDisk();

  await app.waitUntil('16:40');

  expect(screen.getAllByLabelText(/^Yard \d, .* rest /)).toHaveLength(4);
});
