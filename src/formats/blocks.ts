import type { Orientation, Size } from '@/types/picture';

export type BlockKind =
  /** A bare TIFF structure. */
  | 'exif'
  | 'xmp'
  /** What did not fit a JPEG's XMP segment, or a packet about another picture in the file. */
  | 'extendedXmp'
  | 'otherXmp'
  /** Photoshop resources, or bare IPTC datasets. */
  | 'iptc'
  | 'profile'
  /** Words under the block's name. */
  | 'text'
  | 'time'
  /** JUMBF boxes. */
  | 'c2pa'
  | 'thumbnail'
  | 'preview'
  | 'picture'
  | 'depthMap'
  | 'gainMap'
  | 'mask'
  | 'animation'
  | 'video'
  /** A known structure that holds only numbers for display, such as a print size. */
  | 'hint'
  | 'trailer'
  | 'unknown';

/** Something that a file holds besides its picture. */
export interface Block {
  kind: BlockKind;
  /** Where it sits, such as `APP1` or `eXIf`. For text, its keyword. */
  name: string;
  data: Uint8Array;
  /** The name that a PNG gives its profile. */
  label?: string;
  /** `data` is a zlib stream. */
  deflated?: boolean;
  /** `data`, once inflated, is a hex dump in ImageMagick's "raw profile" layout. */
  dumped?: boolean;
}

/** Colour described without a profile, as the bodies of PNG's chunks for it. */
export type ColourChunks = Partial<Record<'cICP' | 'sRGB' | 'gAMA' | 'cHRM', Uint8Array>>;

/** What every format tells. Its size is the upright one. */
export interface Contents extends Size {
  /** The whole turn from stored to upright pixels. */
  orientation: Orientation;
  /** The part of that turn which only EXIF states, and which a bare decoder leaves undone. */
  exifOnlyTurn: Orientation;
  hasAlpha: boolean;
  colourChunks: ColourChunks;
  blocks: Block[];
}
