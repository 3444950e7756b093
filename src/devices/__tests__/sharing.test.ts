import { shareAsync } from 'expo-sharing';
import { sharing } from '../sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

test('a file goes to the share sheet with its type', async () => {
  await sharing.share('file:///cache/exports/run.gpx', 'application/gpx+xml');

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/exports/run.gpx', {
    mimeType: 'application/gpx+xml',
  });
});
