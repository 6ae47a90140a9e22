import type { Photo } from '@/types/job';
import type { Orientation, OutputFormat } from '@/types/picture';

/** What Clean or Protect is to make of a photo. */
export interface Plan {
  format: OutputFormat;
  /** False carries EXIF, XMP and IPTC over. */
  strip: boolean;
  /** Keeps the compressed picture data as it is. */
  lossless?: boolean;
  turn?: Orientation;
  /** Marks the picture for `ownerText`. */
  watermark?: boolean;
  ownerText?: string;
  note?: string;
}

/** Whether the pixels have to pass through JavaScript: to be marked, or as alpha can hide things. */
export const isBanded = (photo: Photo, plan: Plan): boolean => plan.watermark || photo.hasAlpha;

/** A codec gives upright pixels. Without "Keep orientation" they go back to their stored order. */
export function turnFor(orientation: Orientation, keepOrientation: boolean): Orientation {
  if (keepOrientation) return 1;
  // Only the two quarter turns are not their own inverses.
  return orientation === 6 ? 8 : orientation === 8 ? 6 : orientation;
}
