import { countRouteSeconds, loadRoutePoints } from '../../db/trackPoints';
import { loadYards } from '../../db/yards';
import { fileNameOf } from '../../export/fileName';
import { createFitWriter } from '../../export/fit';
import { createGpxWriter } from '../../export/gpx';
import { t } from '../../i18n';
import type { Stores } from '../../stores/createStores';
import type { Devices } from '../../types/devices';
import type { Run } from '../../types/race';
import type { OpenFile, ViewRef } from '../../types/sharing';
import type { AnalyticsService } from '../analytics/analyticsService';
import { attempt } from '../attempt';
import type { Storage } from '../storage/saveService';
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
  { database, saves }: Storage,
  analytics: AnalyticsService,
): ExportService {
  async function writeAndShare(
    run: Run,
    kind: FileKind,
    fill: (file: OpenFile) => Promise<void>,
  ): Promise<void> {
    const file = files.create(fileNameOf(run, kind));
    try {
      await fill(file);
      file.close();
    } catch (error) {
      file.discard();
      throw error;
    }
    analytics.track({ name: 'runShared', kind });
    await sharing.share(file.uri, MIME_TYPES[kind]);
  }

  async function exportTrack(run: Run, kind: TrackKind, onProgress: OnProgress): Promise<void> {
    if (!(await saves.flush())) return toasts.show('error', t('runs.export.unsaved'));
    const recordCount = await database.run((sql) => countRouteSeconds(sql, run.id));
    if (recordCount === 0) return toasts.show('error', t('runs.export.nothing'));

    const yards = await database.run((sql) => loadYards(sql, run.id));
    const contents = { yardCount: yards.length, recordCount };
    const writer = kind === 'gpx' ? createGpxWriter(run) : createFitWriter(run, contents);
    await writeAndShare(run, kind, async (file) => {
      file.write(writer.begin());
      for (const yard of yards) {
        const points = await database.run((sql) => loadRoutePoints(sql, yard));
        file.write(writer.yard(yard, points));
        onProgress(yard.index / yards.length);
      }
      file.write(writer.end());
    });
  }

  function exportOrReport(run: Run, work: (onProgress: OnProgress) => Promise<void>) {
    return transferRun(stores, run, 'file', async (onProgress) => {
      const isExported = await attempt('export', () => work(onProgress));
      if (!isExported) toasts.show('error', t('runs.export.failed'));
    });
  }

  return {
    shareTrack: (run, kind) =>
      exportOrReport(run, (onProgress) => exportTrack(run, kind, onProgress)),
    shareCard: (run, card) =>
      exportOrReport(run, () =>
        writeAndShare(run, 'png', async (file) => file.write(await snapshots.capturePng(card))),
      ),
  };
}
