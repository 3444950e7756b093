import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { WaveFile } from 'wavefile';

const FOLDER = join(__dirname, '../../../assets/sounds');

function describeSound(path) {
  const { data, fmt } = new WaveFile(readFileSync(path));
  return { name: basename(path, '.wav'), lengthMs: (1000 * data.chunkSize) / fmt.byteRate };
}

const paths = readdirSync(FOLDER).map((name) => join(FOLDER, name));

/** What importing each sound gives, in place of Metro's number for it. */
export const SOUND_MODULES = Object.fromEntries(paths.map((path) => [path, describeSound(path)]));
