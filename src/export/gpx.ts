import escapeMarkup from 'escape-html';
import type { EpochMs, RoutePoint, Run } from '../types/race';
import type { RunWriter } from './runWriter';
import { thinRoute } from './thinRoute';

// Uploads to training logs are reported to stop at 25 MB, and a point takes up to 107 bytes.
const MOST_POINTS = 230_000;

// XML 1.0 has no way to write control characters or half a surrogate pair.
const NOT_IN_XML = /[^\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

/** GPX 1.1, with one track segment per yard. */
export function createGpxWriter(run: Run): RunWriter {
  const encoder = new TextEncoder();
  const name = escapeMarkup(run.formatSnapshot.name.replace(NOT_IN_XML, ' '));
  const pointsPerYard = Math.floor(MOST_POINTS / (run.yardsCompleted + 1));
  return {
    begin: () =>
      encoder.encode(`<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Loneyard" xmlns="http://www.topografix.com/GPX/1/1">
<metadata><name>${name}</name><time>${timeText(run.firstBellAt)}</time></metadata>
<trk><name>${name}</name><type>running</type>
`),
    yard(_yard, points) {
      const lines = thinRoute(points, pointsPerYard).map(pointText);
      return encoder.encode(`<trkseg>\n${lines.join('')}</trkseg>\n`);
    },
    end: () => encoder.encode('</trk>\n</gpx>\n'),
  };
}

function pointText({ t, lat, lon, altitudeM }: RoutePoint): string {
  const elevation = altitudeM === null ? '' : `<ele>${altitudeM.toFixed(1)}</ele>`;
  const place = `lat="${lat.toFixed(7)}" lon="${longitudeText(lon)}"`;
  return `<trkpt ${place}>${elevation}<time>${timeText(t)}</time></trkpt>\n`;
}

/** The schema takes -180 but not 180. */
function longitudeText(lon: number): string {
  const text = lon.toFixed(7);
  return text === '180.0000000' ? `-${text}` : text;
}

function timeText(at: EpochMs): string {
  return new Date(at).toISOString().replace('.000Z', 'Z');
}
