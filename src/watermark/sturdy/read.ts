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
import { photoAreaOf } from './photoArea';
import { search } from './search';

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

/** Another look must differ by this share of the area or of the scale to be worth its time. */
const WORTH_A_LOOK = 0.2;

interface View {
  window: Rect;
  scale: number;
}

/** A reading, or else the views that this one suggests. */
interface Look {
  reading?: SturdyReading;
  /** The photo within a screenshot or a frame. */
  inner?: View;
  /** The same window, at the best scale for the tiles that seem to be there. */
  focused?: View;
}

const viewOf = (window: Rect): View => ({ window, scale: scaleToFit(window, VIEW_PIXELS) });

function innerView({ window, scale }: View, brightness: Plane): View | undefined {
  const area = scale < 1 && photoAreaOf(brightness);
  if (!area || areaOf(area) > (1 - WORTH_A_LOOK) * areaOf(brightness)) return undefined;
  return viewOf(outOfView(area, brightness, window));
}

function focusedView({ window, scale }: View, tileSide: number): View | undefined {
  const best = Math.min(BEST_TILE_SIDE / tileSide, scaleToFit(window, CLOSE_VIEW_PIXELS));
  return Math.abs(best / scale - 1) > WORTH_A_LOOK ? { window, scale: best } : undefined;
}

async function look(source: PixelSource, view: View, breathe: Breathe): Promise<Look> {
  const { window } = view;
  const size = scaled(window, view.scale);
  if (Math.min(size.width, size.height) < MIN_VIEW_SIDE) return {};
  const raster = await readView(source, window, size);
  await breathe();
  const brightness = brightnessOf(raster);
  const finding = await search(brightness, breathe);
  if (!finding) return { inner: innerView(view, brightness) };

  const { lock, payload } = finding;
  const tileSide = (lock.side * (window.width + window.height)) / (size.width + size.height);
  if (!payload) return { inner: innerView(view, brightness), focused: focusedView(view, tileSide) };
  const corner = turned(window, lock.turn);
  const shift = { x: lock.shift.x - corner.x / tileSide, y: lock.shift.y - corner.y / tileSide };
  return { reading: { payload, layer: 'sturdy', tileSide, turn: lock.turn, shift } };
}

/** Most pictures get one look, and none more than three. */
export async function readSturdyMark(
  source: PixelSource,
  breathe: Breathe
): Promise<SturdyReading | null> {
  const first = await look(source, viewOf(wholeOf(source)), breathe);
  const second = first.inner ? await look(source, first.inner, breathe) : first;
  if (second.reading) return second.reading;
  const focused = second.focused ?? first.focused;
  return (focused && (await look(source, focused, breathe)).reading) ?? null;
}
