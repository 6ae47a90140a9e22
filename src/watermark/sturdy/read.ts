import type { Breathe } from '@/types/job';
import type { PixelSource, Rect } from '@/types/picture';
import type { MarkReading } from '@/types/watermark';
import {
  areaOf,
  outOfView,
  type Point,
  scaled,
  scaleToFit,
  type Turn,
  turned,
  wholeOf
} from '../geometry';
import { brightnessOf, type Plane, readView } from '../plane';
import { decode } from './code';
import { type Lock, lockOn } from './lock';
import { findPeriods } from './period';
import { photoAreaOf } from './photoArea';
import { residualOf } from './residual';
import { spectrumOf } from './spectrum';

/** A pixel lies at `turned(pixel, turn) / tileSide + shift` in the pattern, counted in tiles. */
export interface SturdyReading extends MarkReading {
  layer: 'sturdy';
  tileSide: number;
  turn: Turn;
  shift: Point;
}

const VIEW_PIXELS = 130_000;
const CLOSE_VIEW_PIXELS = 390_000;
const MIN_VIEW_SIDE = 32;

/** The side at which a view shows all of a tile's waves and little else. */
const BEST_TILE_SIDE = 46;

const PERIODS_TRIED = 3;

/** Pilot scores. Below the first nothing is decoded; chance seldom reaches the second. */
const WORTH_DECODING = 4;
const PROMISING = 5;

/** Near a promising period, the reader also tries this many more or fewer tiles across the view. */
const NUDGES = [-0.012, 0.012, -0.024, 0.024];

interface Finding {
  lock?: Lock;
  payload?: string | null;
}

/** Gives the payload with its lock, or else a promising lock alone, or nothing. */
async function search(brightness: Plane, breathe: Breathe): Promise<Finding> {
  const residual = await residualOf(brightness, breathe);
  const spectrum = await spectrumOf(residual, breathe);
  const attempt = async (side: number): Promise<Required<Finding>> => {
    await breathe();
    const lock = await lockOn(residual, spectrum, side, breathe);
    await breathe();
    return { lock, payload: lock.score >= WORTH_DECODING ? decode(lock.evidence) : null };
  };

  const longSide = Math.max(brightness.width, brightness.height);
  const periods = await findPeriods(spectrum, longSide, breathe);
  let promising: Lock | undefined;
  for (const side of periods.slice(0, PERIODS_TRIED)) {
    const finding = await attempt(side);
    if (finding.payload) return finding;
    if (finding.lock.score > (promising?.score ?? PROMISING)) promising = finding.lock;
  }
  if (!promising) return {};
  for (const nudge of NUDGES) {
    const finding = await attempt(longSide / (longSide / promising.side + nudge));
    if (finding.payload) return finding;
  }
  return { lock: promising };
}

interface Look {
  reading?: SturdyReading;
  /** After a miss: the side of the tiles that seem to be there, in the source's pixels. */
  tileSide?: number;
  /** After a miss: the part of the source that looks like a photo. */
  photoArea?: Rect | null;
}

async function look(
  source: PixelSource,
  window: Rect,
  scale: number,
  breathe: Breathe
): Promise<Look> {
  const size = scaled(window, scale);
  if (Math.min(size.width, size.height) < MIN_VIEW_SIDE) return {};
  const raster = await readView(source, window, size);
  await breathe();
  const brightness = brightnessOf(raster);
  const { lock, payload } = await search(brightness, breathe);
  const reduction = (window.width + window.height) / (size.width + size.height);
  if (!lock || !payload) {
    const area = photoAreaOf(brightness);
    return {
      tileSide: lock && lock.side * reduction,
      photoArea: area && outOfView(area, size, window)
    };
  }
  const tileSide = lock.side * reduction;
  const corner = turned(window, lock.turn);
  const shift = { x: lock.shift.x - corner.x / tileSide, y: lock.shift.y - corner.y / tileSide };
  return { reading: { payload, layer: 'sturdy', tileSide, turn: lock.turn, shift } };
}

/** Most pictures get one look. A second and a third are taken only when the one before asks. */
export async function readSturdyMark(
  source: PixelSource,
  breathe: Breathe
): Promise<SturdyReading | null> {
  let window = wholeOf(source);
  let scale = scaleToFit(window, VIEW_PIXELS);
  let seen = await look(source, window, scale, breathe);

  if (seen.photoArea && areaOf(seen.photoArea) < 0.7 * areaOf(window) && scale < 1) {
    window = seen.photoArea;
    scale = scaleToFit(window, VIEW_PIXELS);
    seen = await look(source, window, scale, breathe);
  }
  if (seen.tileSide) {
    const better = Math.min(BEST_TILE_SIDE / seen.tileSide, scaleToFit(window, CLOSE_VIEW_PIXELS));
    if (Math.abs(better / scale - 1) > 0.15) seen = await look(source, window, better, breathe);
  }
  return seen.reading ?? null;
}
