/** Bounds on what a file can make the parsers do. Real photos stay far below every one. */
export const LIMITS = {
  /** Segments, chunks, boxes or items in one list. A file with more counts as damaged. */
  blocks: 10_000,
  /** Scans in a JPEG. Encoders write about ten. */
  scans: 100,
  /** 8×8 blocks, over all the scans of a JPEG, when they are counted. 40 MP need about half. */
  codedBlocks: 20_000_000,
  /** What all the compressed chunks of a PNG may inflate to, together. */
  inflatedBytes: 8_000_000,
  /** How far into bytes of no known layout we look for a picture, a video, EXIF or XMP. */
  searchedBytes: 1_000_000,
  /** Entries in one EXIF directory, resources in one Photoshop block, tags in one profile. */
  entries: 1_000,
  /** Values in one XMP packet or C2PA assertion. */
  properties: 20_000,
  /** Boxes, elements or files inside one another. */
  depth: 16
} as const;
