import { writeFileSync } from 'node:fs';
import type { ReplayedRace } from './replayRace';

/** Writes what the app hands to the share sheet, as `basePath`.gpx and `basePath`.fit. */
export async function exportRace({ phone, services }: ReplayedRace, basePath: string) {
  const [run] = services.stores.history.getState().runs;
  for (const kind of ['gpx', 'fit'] as const) {
    if (run) await services.exporter.shareTrack(run, kind);
    const shared = phone.log.shared.pop();
    if (shared) writeFileSync(`${basePath}.${kind}`, shared.bytes);
    else console.error(`replay: no ${basePath}.${kind}: ${phone.log.toasts.at(-1) ?? 'no run'}`);
  }
}
