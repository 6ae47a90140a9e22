import type { Block, BlockKind } from '@/formats/blocks';
import { u16 } from '@/formats/bytes';
import { type Reading, sized, type SizedName } from '../reading';
import { decodeText } from '../text';
import { readC2pa } from './c2pa';
import { readExif } from './exif';
import { readIptc } from './iptc';
import { pictureReader } from './picture';
import { readColourProfile } from './profile';
import { readTrailer } from './trailer';
import { readUnknown } from './unknown';
import { readVideo } from './video';
import { readXmpBlock } from './xmp';

type Reader = (block: Block) => Reading | Promise<Reading>;

const listed =
  (name: SizedName): Reader =>
  block => ({ facts: [sized(name, block.data.length, block.name)] });

/** PNG's tIME: a year, and then a byte for each smaller unit, in UTC. */
function readTime({ data }: Block): Reading {
  const [month, day, hour, minute, second] = data.subarray(2, 7);
  const time = new Date(Date.UTC(u16(data, 0), month - 1, day, hour, minute, second));
  return { fields: [['ModifyDate', time.toISOString()]] };
}

const READERS: Record<BlockKind, Reader> = {
  exif: readExif,
  xmp: readXmpBlock,
  extendedXmp: readXmpBlock,
  otherXmp: readXmpBlock,
  iptc: readIptc,
  profile: readColourProfile,
  text: ({ name, data }) => ({ fields: [[name, decodeText(data)]] }),
  time: readTime,
  c2pa: readC2pa,
  thumbnail: pictureReader('Embedded thumbnail'),
  preview: pictureReader('Embedded preview'),
  picture: pictureReader('Extra picture'),
  depthMap: pictureReader('Depth map'),
  gainMap: pictureReader('HDR gain map'),
  mask: pictureReader('Subject mask'),
  animation: listed('Animation'),
  video: readVideo,
  hint: listed('Display hints'),
  trailer: readTrailer,
  unknown: block => readUnknown(block, 'Unknown data')
};

export const readBlock: Reader = block => READERS[block.kind](block);
