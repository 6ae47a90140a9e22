import type { BlockKind, Contents } from '../blocks';
import { concat } from '../bytes';
import { IPTC_RESOURCE, readResources, writeResource } from '../photoshop';
import { unpack } from '../unpack';
import { uprightExif } from './exif';
import { uprightXmp, type Xmp } from './xmp';

/** The metadata that goes into an output when "Strip metadata" is off. */
export interface Carried {
  exif?: Uint8Array;
  xmp?: Xmp;
  /** As one Photoshop resource. */
  iptc?: Uint8Array;
}

const CARRIED_KINDS: BlockKind[] = ['exif', 'xmp', 'extendedXmp', 'iptc'];

export function selectCarried(source: Contents): Carried {
  const blocks = unpack(source.blocks.filter(({ kind }) => CARRIED_KINDS.includes(kind)));
  const all = (kind: BlockKind): Uint8Array[] =>
    blocks.filter(block => block.kind === kind && !block.deflated).map(({ data }) => data);

  const [exif] = all('exif');
  const [packet] = all('xmp');
  const [extension] = all('extendedXmp');
  const datasets = all('iptc')
    .flatMap(data => readResources(data).resources)
    .filter(({ id, data }) => id === IPTC_RESOURCE && data.length)
    .map(({ data }) => data);
  return {
    exif: exif && uprightExif(exif),
    xmp: packet && { packet: uprightXmp(packet), extension: extension && uprightXmp(extension) },
    iptc: datasets.length ? writeResource({ id: IPTC_RESOURCE, data: concat(datasets) }) : undefined
  };
}
