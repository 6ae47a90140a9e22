import { readPng, type Png } from '@/formats/png/read';
import { createPngWriter } from '@/formats/pngWriter';
import type { PixelSource, Raster, Rect, Size } from '@/types/picture';
import { planMarks } from '@/watermark/write';
import { appendParts } from '../disk';
import { together, type Workspace } from '../workspace';
import { isTransparent, settleAlpha } from './alpha';
import type { OpenPicture } from './picture';
import { pixelSourceOf } from './pieces';
import { decodePng } from './png';

/** On Hermes, no pass over a band of this size holds the screen for more than about 50 ms. */
const BAND_PIXELS = 200_000;

interface BandWork {
  /** 3 flattens transparency on white. */
  channels: Raster['channels'];
  payload?: string;
  onProgress(part: number): void;
}

export interface Redrawn {
  /** An uncompressed PNG with no colour definition, so that no codec converts its samples. */
  path: string;
  /** The first band, whose colour definition is the one that fits those samples. */
  colourFrom: Png;
  transparent: boolean;
}

function bandsOf({ width, height }: Size): Rect[] {
  const rows = Math.ceil(BAND_PIXELS / width);
  return Array.from({ length: Math.ceil(height / rows) }, (_, index) => {
    const y = index * rows;
    return { x: 0, y, width, height: Math.min(rows, height - y) };
  });
}

/** Passes a picture through JavaScript a band at a time, to settle its alpha and to mark it. */
export async function redraw(
  workspace: Workspace,
  picture: OpenPicture,
  { channels, payload, onProgress }: BandWork
): Promise<Redrawn> {
  const { breathe } = workspace;
  const source = pixelSourceOf(picture, breathe);
  const settled: PixelSource = {
    ...source,
    read: async view => settleAlpha(await source.read(view), channels)
  };
  const marker = payload ? await planMarks(settled, payload, breathe) : null;

  const path = workspace.scratchPath();
  const writer = createPngWriter(picture, channels);
  let transparent = false;

  async function writeBand(piece: Png, { y, height }: Rect): Promise<void> {
    const band = settleAlpha(await decodePng(piece, breathe), channels);
    transparent ||= isTransparent(band);
    await breathe();
    marker?.markBand(band, y);
    await breathe();
    await appendParts(workspace, path, [writer.rows(band)]);
    onProgress((y + height) / picture.height);
  }

  const cut = async (crop: Rect): Promise<Png> =>
    readPng(await picture.render({ crop, format: 'png' }));

  const bands = bandsOf(picture);
  const colourFrom = await cut(bands[0]);
  await appendParts(workspace, path, [writer.head()]);
  for (let index = 0, piece = colourFrom; index < bands.length; index++) {
    // The codec cuts the next band on its own thread while JavaScript works on this one.
    const next = index + 1 < bands.length ? cut(bands[index + 1]) : piece;
    [, piece] = await together(writeBand(piece, bands[index]), next);
  }
  await appendParts(workspace, path, [writer.tail()]);
  return { path, colourFrom, transparent };
}
