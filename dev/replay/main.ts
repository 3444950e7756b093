import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { EpochMs } from '../../src/types/race';
import { exportRace } from './exportRace';
import { parseOptions } from './options';
import { replayRace } from './replayRace';
import { reportRace } from './report';
import { parseTrace, type Delivery } from './trace';

function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

function readTrace(file: string, firstBellAt: EpochMs): Delivery[] {
  try {
    return parseTrace(readFileSync(file, 'utf8'), firstBellAt);
  } catch (error) {
    throw new Error(`${file}: ${messageOf(error)}`);
  }
}

async function main(): Promise<void> {
  const options = parseOptions(process.argv.slice(2));
  // Every file is read first, so that a bad one leaves no partial output.
  const traces = options.traceFiles.map((file) => ({
    file,
    deliveries: readTrace(file, options.firstBellAt),
  }));
  const { exportFolder } = options;
  if (exportFolder !== null) mkdirSync(exportFolder, { recursive: true });

  for (const { file, deliveries } of traces) {
    const replayed = await replayRace(deliveries, options);
    if (exportFolder !== null)
      await exportRace(replayed, path.join(exportFolder, path.parse(file).name));
    const report = await reportRace(replayed.phone, options);
    console.log(JSON.stringify({ trace: path.basename(file), ...report }));
  }
}

main().catch((error: unknown) => {
  console.error(`replay: ${messageOf(error).replace(/\s+/g, ' ')}`);
  process.exitCode = 1;
});
