import { countRoutePoints, loadRoutePoints } from '../../db/trackPoints';
import { loadYards } from '../../db/yards';
import { fileNameOf } from '../../export/fileName';
import { createFitWriter } from '../../export/fit';
import { createGpxWriter } from '../../export/gpx';
import { t } from '../../i18n';
import type { Devices } from '../../types/devices';
import type { Run } from '../../types/race';
import type { OpenFile, ViewRef } from '../../types/sharing';
import type { AnalyticsService } from '../analytics/analyticsService';
import { attempt } from '../attempt';
import type { Storage } from '../storage/saveService';

const MIME_TYPES = { gpx: 'application/gpx+xml', fit: 'application/vnd.ant.fit', png: 'image/png' };

type FileKind = keyof typeof MIME_TYPES;
type TrackKind = Exclude<FileKind, 'png'>;

/** Neither call rejects: a failure shows a toast. */
export interface ExportService {
  shareTrack: (run: Run, kind: TrackKind, onProgress?: (share: number) => void) => Promise<void>;
  shareCard: (run: Run, card: ViewRef) => Promise<void>;
}

export function createExportService(
  { clock, files, sharing, snapshots, toasts }: Devices,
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

  async function exportTrack(
    run: Run,
    kind: TrackKind,
    onProgress?: (share: number) => void,
  ): Promise<void> {
    if (!(await saves.flush())) return toasts.show('error', t('runs.export.unsaved'));
    const pointCount = await database.run((sql) => countRoutePoints(sql, run.id));
    if (pointCount === 0) return toasts.show('error', t('runs.export.nothing'));

    const yards = await database.run((sql) => loadYards(sql, run.id));
    const contents = {
      yardCount: yards.length,
      pointCount,
      utcOffsetMs: clock.utcOffsetMs(run.endedAt),
    };
    const writer = kind === 'gpx' ? createGpxWriter(run) : createFitWriter(run, contents);
    await writeAndShare(run, kind, async (file) => {
      file.write(writer.begin());
      for (const yard of yards) {
        const points = await database.run((sql) => loadRoutePoints(sql, yard));
        file.write(writer.yard(yard, points));
        onProgress?.(yard.index / yards.length);
      }
      file.write(writer.end());
    });
  }

  async function reportingFailure(work: () => Promise<void>): Promise<void> {
    if (!(await attempt('export', work))) toasts.show('error', t('runs.export.failed'));
  }

  return {
    shareTrack: (run, kind, onProgress) =>
      reportingFailure(() => exportTrack(run, kind, onProgress)),
    shareCard: (run, card) =>
      reportingFailure(() =>
        writeAndShare(run, 'png', async (file) => file.write(await snapshots.capturePng(card))),
      ),
  };
}
