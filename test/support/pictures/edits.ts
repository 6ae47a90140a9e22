import type { Raster, Rect } from '@/types/picture';
import { scaled } from '@/watermark/geometry';
import { flatPicture } from './generate';
import { decode, rasterOf, sharpOf, sourceOf, toJpeg, toPng } from './rasters';

const SCREEN = { width: 1170, height: 2532 };

export const crop = (raster: Raster, rect: Rect) => sourceOf(raster).read({ crop: rect });

export const resize = (raster: Raster, scale: number) =>
  sourceOf(raster).read({ resize: scaled(raster, scale) });

/** A copy of `raster` with the colours of `patch` at x, y. */
export function paste(raster: Raster, patch: Raster, x: number, y: number): Raster {
  const data = raster.data.slice();
  for (let row = 0, from = 0; row < patch.height; row++) {
    for (let column = 0; column < patch.width; column++, from += patch.channels) {
      const to = ((y + row) * raster.width + x + column) * raster.channels;
      for (let channel = 0; channel < 3; channel++) data[to + channel] = patch.data[from + channel];
    }
  }
  return { ...raster, data };
}

/** A share of the area. `across` and `down` run from 0 to 1 over the room that is left. */
export function partOf(raster: Raster, share: number, across: number, down: number): Rect {
  const size = scaled(raster, Math.sqrt(share));
  const x = Math.round((raster.width - size.width) * across);
  return { x, y: Math.round((raster.height - size.height) * down), ...size };
}

/** A phone's page with bars, icons and lines of word-like marks, which need no font. */
function page(paper: string, ink: string) {
  const lines = Array.from({ length: 36 }, (_, line) => {
    const dashes = `5 7 ${6 + (line % 5)} 6 4 9 13 5 ${3 + (line % 7)} 26`;
    const length = 500 + ((line * 377) % 560);
    return `<path d="M48 ${310 + line * 56}h${length}" stroke-dasharray="${dashes}"/>`;
  });
  const icons = [1, 3, 5, 7, 9].map(place => `<circle cx="${117 * place}" cy="2420" r="30"/>`);
  return decode(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1170" height="2532">
      <path d="M0 0h1170v2532H0z" fill="${paper}"/>
      <path d="M0 0h1170v250H0zM0 2330h1170v202H0z" fill="#808890" opacity="0.3"/>
      <g stroke="${ink}" stroke-width="24">${lines.join('')}</g>
      <g stroke="${ink}" stroke-width="6" fill="none">${icons.join('')}</g>
    </svg>`)
  );
}

let lightPage: Promise<Raster> | undefined;

export async function screenshotOf(raster: Raster, { dark = false, width = SCREEN.width } = {}) {
  const shown = await resize(raster, Math.min(width / raster.width, SCREEN.height / raster.height));
  const behind = await (dark
    ? page('#101114', '#e8e8e8')
    : (lightPage ??= page('#ffffff', '#202020')));
  const left = Math.round((SCREEN.width - shown.width) * 0.8);
  return paste(behind, shown, left, Math.round((SCREEN.height - shown.height) * 0.4));
}

async function feedSquare(raster: Raster) {
  const side = Math.min(raster.width, raster.height);
  const [x, y] = [raster.width, raster.height].map(length => Math.floor((length - side) / 2));
  const square = await crop(raster, { x, y, width: side, height: side });
  return resize(square, Math.min(0.8, 1080 / side));
}

function caption(raster: Raster) {
  const bar = flatPicture(
    { width: raster.width, height: Math.round(raster.height / 5) },
    [0, 0, 0]
  );
  return paste(raster, bar, 0, raster.height - bar.height);
}

type Change = (raster: Raster) => Raster | Promise<Raster>;

const same: Change = raster => raster;
const png = (change: Change) => async (raster: Raster) => toPng(await change(raster));
const jpeg = (quality: number, change: Change) => async (raster: Raster) =>
  toJpeg(await change(raster), quality);

/** What platforms and people do to a photo. Each edit takes pixels and gives an image file. */
export const EDITS = {
  none: png(same),
  jpeg95: jpeg(95, same),
  jpeg75: jpeg(75, same),
  jpeg50: jpeg(50, same),
  webp75: png(async raster => decode(await sharpOf(raster).webp({ quality: 75 }).toBuffer())),
  half: png(raster => resize(raster, 0.5)),
  messenger: jpeg(70, raster =>
    resize(raster, Math.min(0.8, 1600 / Math.max(raster.width, raster.height)))
  ),
  'feed-square': jpeg(75, feedSquare),
  'crop-half': jpeg(85, raster => crop(raster, partOf(raster, 0.5, 0.23, 0.71))),
  'crop-quarter': jpeg(85, raster => crop(raster, partOf(raster, 0.25, 0.74, 0.37))),
  screenshot: png(screenshotOf),
  turn90: jpeg(85, raster => rasterOf(sharpOf(raster).rotate(90))),
  mirror: jpeg(85, raster => rasterOf(sharpOf(raster).flop())),
  grey: (raster: Raster) => sharpOf(raster).greyscale().jpeg({ quality: 85 }).toBuffer(),
  tone: jpeg(85, raster => rasterOf(sharpOf(raster).linear(1.2, -10))),
  caption: jpeg(85, caption)
};
