// Draws the sample photos, whose places, cameras and dates are made up. Run it with
// `npx tsx dev/samples/generate.ts`. The HEIC needs libheif's `heif-enc` on PATH.

import { execFileSync } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import type { Exif, Sharp } from 'sharp';
import { landscape } from './landscape';
import type { Scene } from './landscape';

type Light = Pick<Scene, 'sky' | 'ranges' | 'forest'>;

const SUNSET: Light = {
  sky: ['#35528f', '#e0888a', '#ffd39a'],
  ranges: ['#94729f', '#675a8e', '#3f4472', '#273355'],
  forest: '#121b2e'
};
const MORNING: Light = {
  sky: ['#2472bd', '#83bde6', '#e8f3ee'],
  ranges: ['#7a9fc4', '#4b809f', '#2d6870', '#22543f'],
  forest: '#0f2c22'
};
const AUTUMN: Light = {
  sky: ['#3f8c9c', '#bcd3bd', '#ffe6ab'],
  ranges: ['#c69a78', '#b3704a', '#8c4a2f', '#5c3324'],
  forest: '#24191a'
};

function tags(latitude: string, longitude: string, taken: string): Exif {
  return {
    IFD0: {
      Make: 'Sample',
      Model: 'Sample Phone 7',
      Software: 'Sample Camera 2.4',
      Artist: 'Studio A'
    },
    IFD2: {
      DateTimeOriginal: taken,
      BodySerialNumber: 'SP7-004512',
      LensModel: 'Wide 26 mm f/1.8',
      ExposureTime: '1/250',
      FNumber: '18/10',
      ISOSpeedRatings: '64'
    },
    IFD3: {
      GPSLatitudeRef: 'N',
      GPSLatitude: latitude,
      GPSLongitudeRef: 'E',
      GPSLongitude: longitude,
      GPSAltitude: '1578/1'
    }
  };
}

/** The ripples fray the drawing's edges, so it is drawn this much larger and cut. */
const BLEED = 20;

function draw({ width, height, ...scene }: Scene): Sharp {
  const svg = landscape({ ...scene, width: width + 2 * BLEED, height: height + 2 * BLEED });
  return sharp(Buffer.from(svg)).extract({ left: BLEED, top: BLEED, width, height });
}

const sample = (name: string): string => join(__dirname, name);

async function generate(): Promise<void> {
  await draw({ width: 1600, height: 1200, seed: 11, ...SUNSET })
    .withExif(tags('46/1 29/1 5412/100', '7/1 43/1 3684/100', '2026:08:14 20:21:07'))
    .jpeg({ quality: 86 })
    .toFile(sample('lake-with-gps.jpg'));

  await draw({ width: 1200, height: 1600, seed: 5, ...MORNING })
    .rotate(270)
    .withMetadata({ orientation: 6 })
    .jpeg({ quality: 86 })
    .toFile(sample('turned-by-exif.jpg'));

  const disc = '<svg width="512" height="512"><circle cx="256" cy="256" r="248"/></svg>';
  await draw({ width: 512, height: 512, seed: 8, ...MORNING })
    .composite([{ input: Buffer.from(disc), blend: 'dest-in' }])
    .png({ compressionLevel: 9, adaptiveFiltering: true })
    .toFile(sample('transparent.png'));

  const scratch = await mkdtemp(join(tmpdir(), 'stillseal-samples-'));
  const source = join(scratch, 'source.jpg');
  await draw({ width: 1600, height: 1200, seed: 23, ...AUTUMN })
    .withExif(tags('45/1 58/1 5520/100', '6/1 53/1 2760/100', '2026:10:03 08:02:44'))
    .jpeg({ quality: 98 })
    .toFile(source);
  execFileSync('heif-enc', ['--quality', '45', '-o', sample('autumn-with-gps.heic'), source]);
  await rm(scratch, { recursive: true });
}

void generate();
