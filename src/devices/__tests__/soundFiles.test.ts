import { CUE_SOUNDS } from '../../utils/cueSounds';

test('the app plays the same file for a cue as its notification does', () => {
  for (const { name } of Object.values(CUE_SOUNDS)) {
    jest.doMock(`../../../assets/sounds/${name}.wav`, () => name);
  }

  const { SOUND_FILES } = jest.requireActual('../soundFiles');

  const names = Object.keys(SOUND_FILES).map((kind) => CUE_SOUNDS[kind].name);
  expect(Object.values(SOUND_FILES)).toEqual(names);
});
