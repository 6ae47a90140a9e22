import type { Size } from '@/types/picture';
import { seededRandom } from '@/watermark/random';

export interface Scene extends Size {
  seed: number;
  /** From the top down to the horizon. */
  sky: [string, string, string];
  /** From the farthest range to the nearest. */
  ranges: string[];
  forest: string;
}

type Random = () => number;

const HORIZON = 0.64;

/** Heights from about -1 to 1, by halving each stretch and nudging its middle. */
function skyline(random: Random, roughness: number): number[] {
  let heights = Array.from({ length: 5 }, () => random() - 0.5);
  for (let reach = 1; heights.length < 500; reach *= roughness) {
    heights = heights.flatMap((height, at, all) =>
      at === 0 ? [height] : [(all[at - 1] + height) / 2 + reach * (random() - 0.5), height]
    );
  }
  return heights;
}

function pine(random: Random, x: number, foot: number, height: number): string {
  const tiers = Math.ceil(Math.sqrt(height) * 1.3);
  const side = (sign: number): string[] =>
    Array.from({ length: tiers }, (_, tier) => {
      const down = (tier + 1) / tiers;
      const [reach, y] = [
        sign * height * down * (0.12 + 0.09 * random()),
        foot - height * (1 - down)
      ];
      return [`${x + reach},${y}`, `${x + reach * 0.35},${y - (0.3 * height) / tiers}`];
    }).flat();
  return `<polygon points="${x},${foot - height} ${[...side(1), ...side(-1).reverse()].join(' ')}"/>`;
}

function mountains({ width, height, ranges, sky }: Scene, random: Random): string {
  const horizon = height * HORIZON;
  const drawn = ranges.map((colour, index) => {
    const rise = height * 0.3 * (1 - index / (ranges.length + 0.2));
    const ridge = skyline(random, 0.52).map(
      (level, at, all) => `${(at * width) / (all.length - 1)},${horizon - rise * (1 + 0.5 * level)}`
    );
    const points = `0,${horizon} ${ridge.join(' ')} ${width},${horizon}`;
    return `<linearGradient id="range${index}" x2="0" y2="1.9">
        <stop offset="0.1" stop-color="${colour}"/><stop offset="1" stop-color="${sky[2]}"/>
      </linearGradient>
      <polygon points="${points}" fill="url(#range${index})" filter="url(#rock)"/>`;
  });
  return drawn.join('');
}

const FILTERS = `
  <filter id="rock" color-interpolation-filters="sRGB">
    <feTurbulence type="fractalNoise" baseFrequency="0.011 0.008" numOctaves="6"/>
    <feDiffuseLighting surfaceScale="22"><feDistantLight azimuth="330" elevation="30"/></feDiffuseLighting>
    <feComposite in2="SourceGraphic" operator="arithmetic" k1="0.26" k3="0.87"/>
  </filter>
  <filter id="clouds" color-interpolation-filters="sRGB">
    <feTurbulence type="fractalNoise" baseFrequency="0.0018 0.011" numOctaves="6" seed="4"/>
    <feColorMatrix values="0 0 0 0 1  0 0 0 0 0.94  0 0 0 0 0.9  1.9 0 0 0 -0.92"/>
  </filter>
  <filter id="ripples" color-interpolation-filters="sRGB">
    <feTurbulence type="fractalNoise" baseFrequency="0.008 0.2" numOctaves="3"/>
    <feDisplacementMap in="SourceGraphic" scale="34" xChannelSelector="R" yChannelSelector="G"/>
    <feGaussianBlur stdDeviation="1.5 0.6"/>
  </filter>`;

/** Mountains over a lake, as SVG. */
export function landscape(scene: Scene): string {
  const { width, height, sky, forest, seed } = scene;
  const random = seededRandom(seed);
  const horizon = height * HORIZON;
  const ranges = mountains(scene, random);
  const farTrees = Array.from({ length: 600 }, () => {
    const across = random();
    const tall = height * (0.012 + 0.2 * (across - 0.6) ** 2) * (0.6 + random());
    return pine(random, across * width, horizon + 1, tall);
  });
  const nearTrees = Array.from({ length: 16 }, (_, index) => {
    const tall = height * 0.62 * 0.86 ** index * (0.7 + 0.4 * random());
    return pine(random, width * 0.024 * (index + random()), height * 1.04, tall);
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${FILTERS}
    <linearGradient id="sky" x2="0" y2="0.75">
      ${sky.map((colour, at) => `<stop offset="${at / 2}" stop-color="${colour}"/>`).join('')}
    </linearGradient>
    <radialGradient id="sun">
      <stop offset="0.09" stop-color="#fffdf0"/><stop offset="0.12" stop-color="#fff3cf" stop-opacity="0.6"/>
      <stop offset="1" stop-color="${sky[2]}" stop-opacity="0"/>
    </radialGradient>
    <rect width="100%" height="100%" fill="${forest}"/>
    <g id="view">
      <rect width="100%" height="${horizon}" fill="url(#sky)"/>
      <rect width="100%" height="${horizon * 0.85}" filter="url(#clouds)"/>
      <circle cx="${width * 0.68}" cy="${height * 0.24}" r="${height * 0.36}" fill="url(#sun)"/>
      ${ranges}<g fill="${forest}">${farTrees.join('')}</g>
    </g>
    <g filter="url(#ripples)" opacity="0.78">
      <use href="#view" transform="translate(0 ${horizon * 1.75}) scale(1 -0.75)"/>
    </g>
    <g fill="${forest}" filter="url(#rock)">${nearTrees.join('')}</g>
  </svg>`;
}
