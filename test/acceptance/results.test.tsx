import { screen } from '@testing-library/react-native';
import { phoneWithRuns } from '../builders/pastRuns';
import { readGpx } from '../builders/readers';
import { button, openApp, openCorral, press, showApp, tap } from '../builders/testApp';

test('check 1: on a fresh install, Home shows its empty state and History is empty', async () => {
  await openApp();
  expect(
    screen.getByText('No runs yet. Your first yard starts at the next bell.'),
  ).toBeOnTheScreen();

  await tap('History');

  expect(screen.getByText('Runs you finish appear here.')).toBeOnTheScreen();
});

test('check 10: exporting .gpx shares a file with one track segment per yard', async () => {
  const app = await openCorral();
  await app.run({ metres: 201, finishingAt: '1:00' });
  await app.run({ metres: 201, from: '5:00', finishingAt: '6:00' });
  await app.run({ metres: 90, from: '10:00', finishingAt: '10:30' });
  await app.waitUntil('16:00');

  await tap('Export .gpx');

  const [file] = app.phone.log.shared;
  expect(file.name).toMatch(/\.gpx$/);
  expect(readGpx(file.bytes).trk.trkseg).toHaveLength(3);
});

test('check 11: the pinned best is 5 yards, and 3 once that run is deleted', async () => {
  await showApp(await phoneWithRuns([3, 5]));
  await tap('History');
  expect(button(/^Personal best/)).toHaveAccessibleName(/5 yards/);

  const [behindPinnedRow] = screen.getAllByText('Delete', { includeHiddenElements: true });
  await press(behindPinnedRow);

  expect(button(/^Personal best/)).toHaveAccessibleName(/3 yards/);
});
