export const INPUT_FORMATS = ['jpeg', 'png', 'heic'] as const;
export const OUTPUT_FORMATS = ['png', 'jpeg'] as const;
export type InputFormat = (typeof INPUT_FORMATS)[number];
export type OutputFormat = (typeof OUTPUT_FORMATS)[number];

export const EXTENSIONS = { jpeg: 'jpg', png: 'png', heic: 'heic' } as const;

/** The eight turns and mirrors, numbered as EXIF numbers them: 1 is none, 6 is 90° clockwise. */
export type Orientation = 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8;

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Size {
  x: number;
  y: number;
}

/** 8-bit RGB or RGBA rows without padding. Alpha is not premultiplied. */
export interface Raster extends Size {
  channels: 3 | 4;
  data: Uint8Array;
}

/** An upright picture that stays in the native codec; JavaScript pays only for the pieces it reads. */
export interface PixelSource extends Size {
  /** Crops, then resizes. Without `resize` the samples are exact. */
  read(view: { crop?: Rect; resize?: Size }): Promise<Raster>;
}

/** The size after a turn, or before it: orientations 5 to 8 swap the sides. */
export const turnedSize = ({ width, height }: Size, turn: Orientation): Size =>
  turn < 5 ? { width, height } : { width: height, height: width };
