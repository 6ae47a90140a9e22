import { box, join, type Part, u16, u32, utf8, zeros } from './bytes';

const fixed = (...values: number[]) => join(...values.map(value => u32(Math.round(value * 65536))));

export const quickTimeText = (type: string, text: string) =>
  box(type, u16(text.length), u16(0x15c7), text);

/** The position as Android's and most cameras' videos state it. */
export const VIDEO_POSITION = box('udta', quickTimeText('©xyz', '+48.8584+002.2945/'));

export const APPLE_POSITION = box(
  'meta',
  box('keys', u32(0), u32(1), box('mdta', 'com.apple.quicktime.location.ISO6709')),
  box('ilst', box('\0\0\0\x01', box('data', u32(1), u32(0), '+48.8584+002.2945+035.000/')))
);

/** 3GPP's way, which FFmpeg writes. */
export const PLACE_BOX = box(
  'udta',
  box('loci', zeros(8), fixed(2.2945, 48.8584, 35), 'earth\0\0')
);

/** An MP4 with these boxes in its `moov`. Its frames hold bytes that look like JPEG markers. */
export const video = (...boxes: Part[]) =>
  join(
    box('ftyp', 'mp42', u32(0), 'isommp42'),
    box('mdat', 'frames \xff\xe1\0\x04.. \xff\xd9 frames'),
    box('moov', box('mvhd', zeros(100)), ...boxes)
  );

/** For texts, numbers, arrays and objects. */
export function cbor(value: unknown): Buffer {
  const head = (major: number, count: number) =>
    count < 24 ? join([(major << 5) | count]) : join([(major << 5) | 26], u32(count));
  if (typeof value === 'string') return join(head(3, utf8(value).length), utf8(value));
  if (Array.isArray(value)) return join(head(4, value.length), ...value.map(cbor));
  if (typeof value !== 'number') {
    const entries = Object.entries(value as object);
    return join(head(5, entries.length), ...entries.flat().map(cbor));
  }
  if (Object.is(value | 0, value)) return value < 0 ? head(1, -1 - value) : head(0, value);
  const float = join([0xfb], zeros(8));
  float.writeDoubleBE(value, 1);
  return float;
}

/** A C2PA manifest store, with one assertion for each of these `json`, `cbor` or `bidb` boxes. */
export function c2pa(...contents: Part[]) {
  const labelled = (label: string, ...inner: Part[]) =>
    box('jumb', box('jumd', 'c2pa', zeros(12), [3], `${label}\0`), ...inner);
  const assertions = contents.map(content => labelled('test.assertion', content));
  return labelled('c2pa', labelled('manifest', labelled('c2pa.assertions', ...assertions)));
}

export function samsungTrailer(entries: Record<string, Part>) {
  const little = (value: number) => u32(value).reverse();
  const bodies = Object.entries(entries).map(([name, data]) =>
    join(zeros(4), little(name.length), name, data)
  );
  const rows = bodies.map((body, i) =>
    join(zeros(4), little(join(...bodies.slice(i)).length), little(body.length))
  );
  const index = join('SEFH', little(106), little(rows.length), ...rows);
  return join(...bodies, index, little(index.length), 'SEFT');
}

export const profileText = (text: string) =>
  join('desc', u32(0), u32(text.length + 1), text, zeros(79));
export const gammaCurve = (gamma: number) => join('curv', u32(0), u32(1), u16(gamma * 256));

/** An `mAB ` table that takes linear sRGB to XYZ, with `gap` before each of its stages. */
export function lookupTable(gap = '') {
  const corners = [0, 1].flatMap(r => [0, 1].flatMap(g => [0, 1].map(b => [r, g, b])));
  const rows = [
    [0.4361, 0.3851, 0.1431],
    [0.2225, 0.7169, 0.0606],
    [0.0139, 0.0971, 0.7141]
  ];
  const points = corners.flatMap(([r, g, b]) =>
    rows.map(row => u16(32768 * (r * row[0] + g * row[1] + b * row[2])))
  );
  const curves = join(...Array(3).fill(join('curv', zeros(8))));
  const grid = join([2, 2, 2], zeros(13), [2, 0, 0, 0], ...points);
  const spacer = join(gap, zeros(-gap.length & 3));
  const starts = [0, curves.length, curves.length + grid.length].map((at, i) =>
    u32(32 + at + (i + 1) * spacer.length)
  );
  return join(
    'mAB ',
    u32(0),
    [3, 3, 0, 0],
    starts[0],
    zeros(8),
    starts[1],
    starts[2],
    spacer,
    curves,
    spacer,
    grid,
    spacer,
    curves
  );
}

const WHITE = fixed(0.9642, 1, 0.8249);
const P3_TAGS = {
  rXYZ: join('XYZ ', fixed(0, 0.5151, 0.2412, -0.0011)),
  gXYZ: join('XYZ ', fixed(0, 0.292, 0.6922, 0.0419)),
  bXYZ: join('XYZ ', fixed(0, 0.1571, 0.0666, 0.7841)),
  rTRC: gammaCurve(2.2),
  gTRC: gammaCurve(2.2),
  bTRC: gammaCurve(2.2)
};

/** A wide-gamut or grey profile that names its maker. `gap` lies between its tags. */
export function profile({ space = 'RGB ', tags = {} as Record<string, Part>, gap = '' } = {}) {
  const all = Object.entries({
    desc: profileText('Test Display'),
    wtpt: join('XYZ ', u32(0), WHITE),
    ...(space === 'GRAY' ? { kTRC: gammaCurve(1.5) } : P3_TAGS),
    ...tags
  });
  let bodies = join();
  const rows = all.map(([signature, body]) => {
    const row = join(signature, u32(132 + 12 * all.length + bodies.length), u32(body.length));
    bodies = join(bodies, body, gap, zeros(-(body.length + gap.length) & 3));
    return row;
  });
  const rest = join(
    join('TEST', [2, 0x10, 0, 0], 'mntr', space, 'XYZ ', u16(2026), zeros(10)),
    join('acsp', 'APPL', u32(0), 'TEST', 'TEST', zeros(12), WHITE, 'TEST'),
    join(gap, zeros(44)).subarray(0, 44),
    join(u32(all.length), ...rows, bodies)
  );
  return join(u32(rest.length + 4), rest);
}
