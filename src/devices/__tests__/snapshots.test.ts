import { snapshots } from '../snapshots';

jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'iVBORw==' }));

test("a capture comes back as the picture's bytes", async () => {
  expect([...(await snapshots.capturePng({ current: {} }))]).toEqual([0x89, 0x50, 0x4e, 0x47]);
});
