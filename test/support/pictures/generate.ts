import type { Raster, Size } from '@/types/picture';
import { seededRandom } from '@/watermark/random';

const LATTICE = 64;

/** `colourAt` gives red, green and blue, and alpha too if `channels` is 4. */
export function paint(
  { width, height }: Size,
  colourAt: (x: number, y: number) => number[],
  channels: 3 | 4 = 3
): Raster {
  const samples = new Uint8ClampedArray(width * height * channels);
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const colour = colourAt(x, y);
      for (let channel = 0; channel < channels; channel++) samples[at++] = colour[channel];
    }
  }
  return { width, height, channels, data: new Uint8Array(samples.buffer) };
}

export const flatPicture = (size: Size, colour: number[]) => paint(size, () => colour);

export function withAlpha(raster: Raster, alphaAt: (x: number, y: number) => number) {
  const { data, width, channels } = raster;
  const colourAt = (x: number, y: number) => {
    const at = (y * width + x) * channels;
    return [data[at], data[at + 1], data[at + 2], alphaAt(x, y)];
  };
  return paint(raster, colourAt, 4);
}

/** Smooth noise from -1 to 1, with one bump to a unit. */
function createNoise(random: () => number) {
  const knots = Float32Array.from({ length: LATTICE ** 2 }, () => 2 * random() - 1);
  const knot = (x: number, y: number) => knots[(y & (LATTICE - 1)) * LATTICE + (x & (LATTICE - 1))];
  const blend = (a: number, b: number, t: number) => a + (b - a) * t * t * (3 - 2 * t);
  return (x: number, y: number) => {
    const left = Math.floor(x);
    const top = Math.floor(y);
    const above = blend(knot(left, top), knot(left + 1, top), x - left);
    return blend(above, blend(knot(left, top + 1), knot(left + 1, top + 1), x - left), y - top);
  };
}

/** A landscape with what matters in a photo: a smooth sky, hard edges, texture and grain. */
export function photoLike(size: Size, seed = 1): Raster {
  const random = seededRandom(Math.imul(seed, 0x9e3779b1));
  const noise = createNoise(random);
  const unit = Math.sqrt(size.width * size.height);
  const hills = [0.8, 0.6, 0.35].map(level => {
    const base = (level + 0.2 * (random() - 0.5)) * size.height;
    const swell = (x: number) => noise((3 * x) / unit, 20 * level) + noise((17 * x) / unit, 9) / 5;
    return {
      ridge: Float32Array.from(
        { length: size.width },
        (_, x) => base + (swell(x) * size.height) / 8
      ),
      colour: [0, 1, 2].map(() => 50 + 130 * random()),
      roughness: 4 + 14 * random()
    };
  });
  return paint(size, (x, y) => {
    const u = x / unit;
    const v = y / unit;
    const grain = 3 * (random() - 0.5);
    const hill = hills.find(({ ridge }) => y > ridge[x]);
    if (!hill) {
      const haze = (90 * y) / size.height + 25 * noise(4 * u, 9 * v) + grain;
      return [105 + haze, 150 + 0.7 * haze, 215 + 0.3 * haze];
    }
    const coarse = 2 * noise(9 * u + 5 * v, 11 * v) + noise(31 * u - 13 * v, 37 * v + 11 * u);
    const fine =
      0.8 * noise(83 * u + 41 * v, 79 * v - 43 * u) +
      0.6 * noise(211 * u - 67 * v, 199 * v + 71 * u);
    const shade = hill.roughness * (coarse + fine) + grain;
    return [hill.colour[0] + shade, hill.colour[1] + shade, hill.colour[2] + 0.8 * shade];
  });
}

/** Bricks, a weave, a chequerboard, halftone dots and wallpaper: they repeat, as the mark does. */
export function repeatingPictures(size: Size): Raster[] {
  const noise = createNoise(seededRandom(7));
  const levels: ((x: number, y: number) => number)[] = [
    (x, y) => (y % 23 < 3 || (x + 23 * Math.floor(y / 23)) % 46 < 3 ? 200 : 110),
    (x, y) => 128 + 30 * Math.sin(0.9 * x + 0.3 * y) * Math.sin(0.9 * y - 0.3 * x),
    (x, y) => 100 + 60 * ((Math.floor(x / 7) + Math.floor(y / 7)) % 2),
    (x, y) => (Math.hypot((x % 12) - 6, (y % 12) - 6) < 2 + (3 * x) / size.width ? 30 : 230),
    (x, y) => 128 + 4 * noise((x % 49) / 2, (y % 49) / 2)
  ];
  return levels.map(levelAt => paint(size, (x, y) => Array(3).fill(levelAt(x, y))));
}
