import { join, type Part, u16, u32, utf8 } from './bytes';

/** Text, one short number, fractions, untyped bytes, or any type with its bytes. */
type TiffValue =
  string | number | number[][] | Uint8Array | { type: number; count: number; bytes: Part };
export type Directory = Record<number, TiffValue>;

export const TAG = {
  description: 0x010e,
  make: 0x010f,
  model: 0x0110,
  orientation: 0x0112,
  changed: 0x0132,
  artist: 0x013b,
  exposure: 0x829a,
  aperture: 0x829d,
  taken: 0x9003,
  makerNote: 0x927c,
  comment: 0x9286,
  serial: 0xa431
};

/** A directory and its values, for the offset `at`. */
export function directory(entries: Directory, at: number, littleEndian = false, next = 0) {
  const ordered = (bytes: Buffer) => (littleEndian ? bytes.reverse() : bytes);
  const [short, long] = [u16, u32].map(write => (value: number) => ordered(write(value)));

  function typed(value: TiffValue) {
    if (typeof value === 'number') return { type: 3, count: 1, bytes: short(value) };
    if (typeof value === 'string')
      return { type: 2, count: utf8(value).length + 1, bytes: utf8(`${value}\0`) };
    if (Array.isArray(value))
      return { type: 5, count: value.length, bytes: join(...value.flat().map(long)) };
    return ArrayBuffer.isView(value) ? { type: 7, count: value.length, bytes: value } : value;
  }

  const listed = Object.entries(entries);
  let values = join();
  const rows = listed.map(([tag, value]) => {
    const { type, count, bytes } = typed(value);
    const place = bytes.length > 4 ? long(at + 6 + 12 * listed.length + values.length) : bytes;
    if (bytes.length > 4) values = join(values, bytes, bytes.length % 2 ? [0] : []);
    return join(short(Number(tag)), short(type), long(count), place, u32(0)).subarray(0, 12);
  });
  return join(short(listed.length), ...rows, long(next), values);
}

export interface TiffParts {
  ifd0?: Directory;
  exif?: Directory;
  gps?: Directory;
  thumbnail?: Uint8Array;
  littleEndian?: boolean;
}

export function tiff({ ifd0 = {}, exif, gps, thumbnail, littleEndian = false }: TiffParts) {
  const long = (value: number) => (littleEndian ? u32(value).reverse() : u32(value));
  const pointer = (value: number) => ({ type: 4, count: 1, bytes: long(value) });
  let body = join();
  function place(content: Directory | Uint8Array, next = 0) {
    const at = 8 + body.length;
    body = join(
      body,
      ArrayBuffer.isView(content) ? content : directory(content, at, littleEndian, next)
    );
    return at;
  }
  const first = { ...ifd0 };
  if (exif) first[0x8769] = pointer(place(exif));
  if (gps) first[0x8825] = pointer(place(gps));
  const second =
    thumbnail && place({ 0x0201: pointer(place(thumbnail)), 0x0202: pointer(thumbnail.length) });
  const start = place(first, second);
  return join(littleEndian ? 'II*\0' : 'MM\0*', long(start), body);
}

/** The position that the builders use, and how the review words it. */
export const POSITION = { latitude: 48.8584, longitude: 2.2945, words: '48.8584° N, 2.2945° E' };

export function gpsAt(latitude = POSITION.latitude, longitude = POSITION.longitude): Directory {
  const parts = (degrees: number) => [
    [Math.floor(degrees), 1],
    [Math.floor(degrees * 60) % 60, 1],
    [Math.round(((degrees * 60) % 1) * 60_000), 1000]
  ];
  return {
    1: latitude < 0 ? 'S' : 'N',
    2: parts(Math.abs(latitude)),
    3: longitude < 0 ? 'W' : 'E',
    4: parts(Math.abs(longitude))
  };
}

const NAMESPACES =
  'xmlns:dc="http://purl.org/dc/elements/1.1/" xmlns:exif="http://ns.adobe.com/exif/1.0/" ' +
  'xmlns:tiff="http://ns.adobe.com/tiff/1.0/" xmlns:xmpNote="http://ns.adobe.com/xmp/note/" ' +
  'xmlns:photoshop="http://ns.adobe.com/photoshop/1.0/"';

export function xmp(attributes: Record<string, string | number>, elements = '') {
  const stated = Object.entries(attributes).map(([name, value]) => `${name}="${value}"`);
  return utf8(
    `<x:xmpmeta xmlns:x="adobe:ns:meta/">
 <rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
  <rdf:Description rdf:about="" ${NAMESPACES} ${stated.join(' ')}>${elements}</rdf:Description>
 </rdf:RDF>
</x:xmpmeta>`
  );
}

export const DATASET = { keyword: 25, author: 80, city: 90, caption: 120 };

export const resource = (id: number, data: Part) =>
  join('8BIM', u16(id), u16(0), u32(data.length), data, data.length % 2 ? [0] : []);

/** IPTC datasets, as the Photoshop resource that holds them. */
export const iptc = (...datasets: [id: number, text: string][]) =>
  resource(
    0x0404,
    join(...datasets.map(([id, text]) => join([0x1c, 2, id], u16(utf8(text).length), utf8(text))))
  );
