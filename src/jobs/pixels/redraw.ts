import type { Container } from '@/formats/container';
import { readPng } from '@/formats/png/read';
import { decodeTruecolour } from '@/formats/png/truecolour';
import { createPngWriter } from '@/formats/pngWriter';
import type { PixelSource, Raster } from '@/types/picture';
import { wholeOf } from '@/watermark/geometry';
import { planMarks } from '@/watermark/write';
import { appendParts } from '../disk';
import type { Workspace } from '../workspace';
import { isTransparent, settleAlpha } from './alpha';
import { decodePng } from './decode';
import type { OpenPicture } from './picture';
import { forEachBand, pixelSourceOf } from './pieces';

interface Redrawing {
  /** 3 flattens transparency on white. */
  channels: Raster['channels'];
  /** If false, an alpha channel in a band was added by the codec and is not decoded. */
  sourceHasAlpha: boolean;
  payload?: string;
  onProgress(part: number): void;
}

export interface Redrawn {
  /** An uncompressed PNG with no colour definition, so that no codec converts its samples. */
  path: string;
  /** The first band. Its colour definition fits those samples, which the original's may not. */
  colourFrom?: Container;
  transparent: boolean;
}

/** Passes a picture through JavaScript a band at a time, to settle its alpha and to mark it. */
export async function redraw(
  workspace: Workspace,
  picture: OpenPicture,
  { channels, sourceHasAlpha, payload, onProgress }: Redrawing
): Promise<Redrawn> {
  const source = pixelSourceOf(workspace, picture);
  const settled: PixelSource = {
    ...source,
    read: async view => settleAlpha(await source.read(view), channels)
  };
  const marker = payload ? await planMarks(settled, payload, workspace.breathe) : null;

  const redrawn: Redrawn = { path: workspace.scratchPath(), transparent: false };
  const append = (bytes: Uint8Array): Promise<void> =>
    appendParts(workspace, redrawn.path, [bytes]);
  const writer = createPngWriter(picture, channels);
  await append(writer.head());
  await forEachBand(workspace, picture, wholeOf(picture), async ({ file, top }) => {
    const png = readPng(file);
    const band = settleAlpha(decodeTruecolour(png, sourceHasAlpha) ?? decodePng(file), channels);
    await workspace.breathe();
    redrawn.colourFrom ??= png;
    redrawn.transparent ||= isTransparent(band);
    marker?.markBand(band, top);
    await append(writer.rows(band));
    onProgress((top + band.height) / picture.height);
  });
  await append(writer.tail());
  return redrawn;
}
