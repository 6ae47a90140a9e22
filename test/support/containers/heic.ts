import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { box, join, type Part, u16, u32, zeros } from './bytes';

// No package here encodes HEVC, so every picture is the one coded in the generated sample photo.

const sample = readFileSync(resolve(__dirname, '../../../dev/samples/autumn-with-gps.heic'));

function sampleBox(type: string) {
  const at = sample.indexOf(type) - 4;
  return sample.subarray(at, at + sample.readUInt32BE(at));
}

const DECODER_SETTINGS = sampleBox('hvcC');
const SIZE = sampleBox('ispe');
const MEDIA = sampleBox('mdat').subarray(8);
const STREAM = MEDIA.subarray(0, 4 + MEDIA.readUInt32BE(0));

export const HEIC_SIZE = { width: SIZE.readUInt32BE(12), height: SIZE.readUInt32BE(16) };

/** Items are numbered from 1, and the first is the primary one. */
export interface HeicItem {
  type: string;
  data: Part;
  contentType?: string;
  properties?: Buffer[];
  references?: Record<string, number[]>;
  inIdat?: boolean;
}

export const properties = {
  size: (width: number, height: number) => box('ispe', u32(0), u32(width), u32(height)),
  /** Anticlockwise. */
  rotation: (quarters: number) => box('irot', [quarters]),
  mirror: (axis: 'top-bottom' | 'left-right') => box('imir', [axis === 'left-right' ? 1 : 0]),
  crop: (width: number, height: number) =>
    box('clap', ...[width, 1, height, 1, 0, 1, 0, 1].map(u32)),
  profile: (icc: Part) => box('colr', 'prof', icc),
  codePoints: (primaries: number, transfer: number) =>
    box('colr', 'nclx', u16(primaries), u16(transfer), u16(6), [0x80])
};

export const items = {
  picture: (...extra: Buffer[]): HeicItem => ({
    type: 'hvc1',
    data: STREAM,
    properties: [DECODER_SETTINGS, SIZE, ...extra]
  }),
  thumbnail: (): HeicItem => ({ ...items.picture(), references: { thmb: [1] } }),
  auxiliary: (urn: string): HeicItem => ({
    ...items.picture(box('auxC', u32(0), `${urn}\0`)),
    references: { auxl: [1] }
  }),
  /** Pictures side by side. */
  grid(tiles: number[], ...extra: Buffer[]): HeicItem {
    const [width, height] = [HEIC_SIZE.width * tiles.length, HEIC_SIZE.height];
    return {
      type: 'grid',
      data: join([0, 0, 0, tiles.length - 1], u16(width), u16(height)),
      properties: [properties.size(width, height), ...extra],
      references: { dimg: tiles },
      inIdat: true
    };
  },
  exif: (tiff: Part): HeicItem => ({
    type: 'Exif',
    data: join(u32(6), 'Exif\0\0', tiff),
    references: { cdsc: [1] }
  }),
  xmp: (data: Part, subject = 1): HeicItem => ({
    type: 'mime',
    contentType: 'application/rdf+xml',
    data,
    references: { cdsc: [subject] }
  })
};

function meta(all: HeicItem[], mediaStart: number) {
  const ends = { idat: 0, mdat: mediaStart };
  let propertyCount = 0;
  const rows = all.map(
    ({ type, data, contentType, properties = [], references = {}, inIdat }, i) => {
      const id = u16(i + 1);
      const end = (ends[inIdat ? 'idat' : 'mdat'] += data.length);
      return {
        info: box(
          'infe',
          u32(2 << 24),
          id,
          u16(0),
          type,
          '\0',
          contentType ? `${contentType}\0` : ''
        ),
        location: join(
          id,
          u16(inIdat ? 1 : 0),
          u16(0),
          u16(1),
          u32(end - data.length),
          u32(data.length)
        ),
        association: join(
          id,
          [properties.length],
          properties.map(() => ++propertyCount)
        ),
        references: join(
          ...Object.entries(references).map(([kind, to]) =>
            box(kind, id, u16(to.length), ...to.map(u16))
          )
        )
      };
    }
  );
  const column = (name: keyof (typeof rows)[number]) => rows.map(row => row[name]);
  return box(
    'meta',
    u32(0),
    box('hdlr', zeros(8), 'pict', zeros(13)),
    box('pitm', u32(0), u16(1)),
    box('iinf', u32(0), u16(all.length), ...column('info')),
    box('iloc', u32(1 << 24), [0x44, 0], u16(all.length), ...column('location')),
    box('iref', u32(0), ...column('references')),
    box(
      'iprp',
      box('ipco', ...all.flatMap(item => item.properties ?? [])),
      box('ipma', u32(0), u32(all.length), ...column('association'))
    ),
    box('idat', ...all.filter(item => item.inIdat).map(item => item.data))
  );
}

/** `hollow` leaves out the coded pixels, for a small file that is never decoded. */
export function heic(
  given = [items.picture()],
  { brands = ['heic', 'mif1', 'heic'], hollow = false } = {}
) {
  const all = given.map(item =>
    hollow && item.data === STREAM ? { ...item, data: 'pixels' } : item
  );
  const ftyp = box('ftyp', brands[0], u32(0), ...brands.slice(1));
  const mdat = box('mdat', ...all.filter(item => !item.inIdat).map(item => item.data));
  return join(ftyp, meta(all, ftyp.length + meta(all, 0).length + 8), mdat);
}
