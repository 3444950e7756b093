import { CUE_SOUNDS } from '../../utils/cueSounds';

test('the app plays the same file for a cue as its notification does', () => {
  for (const [kind, { name }] of Object.entries(CUE_SOUNDS)) {
    jest.doMock(`../../../assets/sounds/${name}.wav`, () => kind);
  }

  const { SOUND_FILES } = jest.requireActual('../soundFiles');

  expect(Object.values(SOUND_FILES)).toEqual(Object.keys(SOUND_FILES));
});
