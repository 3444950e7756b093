import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { WaveFile } from 'wavefile';

import type { CueKind } from '../../src/types/cues';
import { CUE_SOUNDS } from '../../src/utils/cueSounds';
import { master } from './synth/master';
import { RECIPES } from './synth/recipes';
import { SAMPLE_RATE } from './synth/signal';

const ROOT = path.join(__dirname, '../..');

function write(name: string, samples: ArrayLike<number>): void {
  const file = `assets/sounds/${name}.wav`;
  console.log(file);

  const wave = new WaveFile();
  wave.fromScratch(1, SAMPLE_RATE, '16', samples);
  writeFileSync(path.join(ROOT, file), wave.toBuffer());
}

for (const kind of Object.keys(CUE_SOUNDS) as CueKind[]) {
  const { name, lengthMs } = CUE_SOUNDS[kind];
  write(name, master(RECIPES[kind](), lengthMs));
}
write('silence', new Int16Array(SAMPLE_RATE));
