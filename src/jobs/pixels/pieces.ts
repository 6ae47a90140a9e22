import { concat } from '@/formats/bytes';
import { readContainer } from '@/formats/container';
import { rewrite } from '@/formats/rewrite';
import type { PixelSource, Raster, Rect } from '@/types/picture';
import { areaOf, wholeOf } from '@/watermark/geometry';
import { appendParts } from '../disk';
import type { Workspace } from '../workspace';
import { settleAlpha } from './alpha';
import { decodeJpeg, decodePng } from './decode';
import { withPicture, type OpenPicture } from './picture';

// The manipulator gives no raw pixels, so each piece of a picture comes as a small image file.

/** upng-js cannot pause, and on Hermes it takes about 45 ms over this many pixels. */
const BAND_PIXELS = 48_000;
/** A phone makes a piece in three calls, each of which waits for JavaScript to pause. */
const BANDS_AHEAD = 3;

interface Band {
  /** The PNG that the codec gave. */
  file: Uint8Array;
  top: number;
}

function cutIntoBands(area: Rect): Rect[] {
  const rows = Math.max(1, Math.floor(BAND_PIXELS / area.width));
  return Array.from({ length: Math.ceil(area.height / rows) }, (_, index) => ({
    ...area,
    y: area.y + index * rows,
    height: Math.min(rows, area.height - index * rows)
  }));
}

/** From the top down. The codec cuts the next bands while JavaScript works on this one. */
export async function forEachBand(
  { breathe }: Workspace,
  picture: OpenPicture,
  area: Rect,
  visit: (band: Band) => unknown
): Promise<void> {
  const crops = cutIntoBands(area);
  const ordered: Promise<Uint8Array>[] = [];
  for (const [index, { y: top }] of crops.entries()) {
    for (const crop of crops.slice(index + ordered.length, index + 1 + BANDS_AHEAD)) {
      const piece = picture.render({ crop, format: 'png' });
      // Its failure is thrown when its turn comes, unless another has ended the loop by then.
      piece.catch(() => undefined);
      ordered.push(piece);
    }
    const file = await ordered.splice(0, 1)[0];
    await breathe();
    await visit({ file, top });
  }
}

async function readExactly(
  workspace: Workspace,
  picture: OpenPicture,
  area: Rect = wholeOf(picture)
): Promise<Raster> {
  const bands: Raster[] = [];
  await forEachBand(workspace, picture, area, ({ file }) => bands.push(decodePng(file)));
  const channels = bands.some(band => band.channels === 4) ? 4 : 3;
  const alike = bands.map(band => (band.channels === channels ? band : settleAlpha(band, 4)));
  return {
    width: area.width,
    height: area.height,
    channels,
    data: concat(alike.map(band => band.data))
  };
}

/** A large reduced copy is opened as a picture of its own, so that it too is read in bands. */
export function pixelSourceOf(workspace: Workspace, picture: OpenPicture): PixelSource {
  return {
    width: picture.width,
    height: picture.height,
    async read({ crop, resize }) {
      if (!resize) return readExactly(workspace, picture, crop);
      const reduced = await picture.render({ crop, resize, format: 'png' });
      if (areaOf(resize) <= BAND_PIXELS) return decodePng(reduced);
      const path = workspace.scratchPath();
      await appendParts(workspace, path, rewrite(readContainer(reduced), { colourFrom: null }));
      return withPicture(workspace, path, copy => readExactly(workspace, copy));
    }
  };
}

/** For a picture whose samples are not exact anyway: a record's JPEG preview. */
export function jpegSourceOf(picture: OpenPicture): PixelSource {
  return {
    width: picture.width,
    height: picture.height,
    read: view => picture.render({ ...view, format: 'jpeg', quality: 100 }).then(decodeJpeg)
  };
}
