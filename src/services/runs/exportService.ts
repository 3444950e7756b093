import { countRouteSeconds, loadRoutePoints } from '../../db/trackPoints';
import { loadYards } from '../../db/yards';
import { fileNameOf } from '../../export/fileName';
import { createFitWriter } from '../../export/fit';
import { createGpxWriter } from '../../export/gpx';
import { t } from '../../i18n';
import type { Stores } from '../../stores/createStores';
import { isInHistory } from '../../stores/historyStore';
import type { Devices } from '../../types/devices';
import type { Run } from '../../types/race';
import type { OpenFile, ViewRef } from '../../types/sharing';
import type { AnalyticsService } from '../analytics/analyticsService';
import type { Storage } from '../storage/storage';
import { failureOf, withAdvice } from '../storage/storageFailure';
import { transferRun, type OnProgress } from './transferRun';

const MIME_TYPES = { gpx: 'application/gpx+xml', fit: 'application/vnd.ant.fit', png: 'image/png' };

type FileKind = keyof typeof MIME_TYPES;
type TrackKind = Exclude<FileKind, 'png'>;

/** Neither call rejects: a failure shows a toast. */
export interface ExportService {
  shareTrack: (run: Run, kind: TrackKind) => Promise<void>;
  shareCard: (run: Run, card: ViewRef) => Promise<void>;
}

export function createExportService(
  { files, sharing, snapshots, toasts }: Devices,
  stores: Stores,
  { database, saves, withWholeRuns }: Storage,
  analytics: AnalyticsService,
): ExportService {
  /** Resolves to the file's address, or to null if the runner has deleted the run meanwhile. */
  async function writeFile(
    run: Run,
    kind: FileKind,
    fill: (file: OpenFile) => Promise<void>,
  ): Promise<string | null> {
    const file = files.create(fileNameOf(run, kind));
    try {
      await fill(file);
      if (!isInHistory(stores, run)) {
        file.discard();
        return null;
      }
      file.close();
    } catch (error) {
      file.discard();
      throw error;
    }
    return file.uri;
  }

  async function writeTrack(
    run: Run,
    kind: TrackKind,
    onProgress: OnProgress,
  ): Promise<string | null> {
    const yards = await database.run((sql) => loadYards(sql, run.id));
    let recordCount = 0;
    for (const yard of yards)
      recordCount += await database.run((sql) => countRouteSeconds(sql, yard));
    if (recordCount === 0) {
      toasts.show('error', t('runs.export.nothing'));
      return null;
    }

    const contents = { yardCount: yards.length, recordCount };
    const writer = kind === 'gpx' ? createGpxWriter(run) : createFitWriter(run, contents);
    return writeFile(run, kind, async (file) => {
      file.write(writer.begin());
      for (const yard of yards) {
        const points = await database.run((sql) => loadRoutePoints(sql, yard));
        file.write(writer.yard(yard, points));
        onProgress(yard.index / yards.length);
      }
      file.write(writer.end());
    });
  }

  function share(
    run: Run,
    kind: FileKind,
    write: (onProgress: OnProgress) => Promise<string | null>,
  ): Promise<void> {
    async function writeAndShare(onProgress: OnProgress): Promise<void> {
      // The card is drawn from memory.
      const unsaved = kind !== 'png' && (await saves.flushRace(run.id));
      if (unsaved) return toasts.show('error', withAdvice(t('runs.unsaved'), unsaved));

      await withWholeRuns(async () => {
        const uri = await write(onProgress);
        if (!uri) return;
        analytics.track({ name: 'runShared', kind });
        await sharing.share(uri, MIME_TYPES[kind]);
      });
    }

    return transferRun(stores, run, 'file', async (onProgress) => {
      const failure = await failureOf(files, 'export', () => writeAndShare(onProgress));
      if (failure) toasts.show('error', withAdvice(t('runs.export.failed'), failure));
    });
  }

  return {
    shareTrack: (run, kind) => share(run, kind, (onProgress) => writeTrack(run, kind, onProgress)),
    shareCard: (run, card) =>
      share(run, 'png', () =>
        writeFile(run, 'png', async (file) => file.write(await snapshots.capturePng(card))),
      ),
  };
}
