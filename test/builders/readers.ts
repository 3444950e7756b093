// Readers that we did not write.
import { XMLParser } from 'fast-xml-parser';
import FitParser from 'fit-file-parser';

export function readGpx(bytes) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    parseTagValue: false,
    htmlEntities: true,
    isArray: (name) => name === 'trkseg' || name === 'trkpt',
  });
  const validatesFirst = true;
  return parser.parse(bytes.toString(), validatesFirst).gpx;
}

/** `force: false` turns its CRC check on. */
export function readFit(bytes) {
  return new FitParser({ force: false, mode: 'list' }).parseAsync(bytes);
}
