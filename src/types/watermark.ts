import type { Rect } from './picture';

/** The fields of the 96 embedded bits. As one value, a payload is 24 hex digits with its CRC. */
export interface WatermarkPayload {
  version: number;
  watermarkId: string;
  ownerHash: string;
  /** Days since 2020-01-01, in UTC. */
  createdDay: number;
}

export interface MarkReading {
  payload: string;
  /** `fine` survives only where the samples are untouched; `sturdy` outlives re-saving. */
  layer: 'fine' | 'sturdy';
}

export type Edit = 'resized' | 'cropped' | 'framed' | 'turned' | 'mirrored' | 'toned' | 'resaved';

/** How a copy differs from its record's picture. `areas` are in the copy's upright pixels. */
export type Changes = { linedUp: false } | { linedUp: true; edits: Edit[]; areas: Rect[] };
