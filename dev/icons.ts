// Draws the app's icons. Run it with `npx tsx dev/icons.ts`.

import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { ROOT } from './expoCli';

const BLUE = '#0069B4';
const LOBES = 16;

/** A seal's scalloped edge, in a circle of radius 100. */
const edge = Array.from({ length: 720 }, (_, step) => {
  const angle = (step * Math.PI) / 360;
  const radius = 91 + 9 * Math.abs(Math.cos((LOBES * angle) / 2));
  return `${radius * Math.sin(angle)},${-radius * Math.cos(angle)}`;
}).join(' ');

/** The seal, with a round window cut out that shows hills under a sun. */
const SEAL = `
  <clipPath id="window"><circle r="61"/></clipPath>
  <mask id="seal" fill="white">
    <polygon points="${edge}"/>
    <circle r="70" fill="black"/>
    <circle cx="24" cy="-27" r="13"/>
    <path clip-path="url(#window)" stroke="white" stroke-width="9" stroke-linejoin="round"
      d="M-75 52 L-21 -10 L14 30 L33 11 L75 52 V75 H-75 Z"/>
  </mask>
  <circle r="100" fill="white" mask="url(#seal)"/>`;

interface Icon {
  pixels: number;
  /** The seal's width, as a share of the icon's. */
  share: number;
  /** The radius of the blue ground's corners, as a share of its width. Without it, no ground. */
  corner?: number;
}

const ICONS: Record<string, Icon> = {
  'icon.png': { pixels: 1024, share: 0.72, corner: 0 },
  // Android masks an adaptive icon down to its middle two thirds.
  'adaptive-icon.png': { pixels: 1024, share: 0.5 },
  'splash-icon.png': { pixels: 512, share: 0.98 },
  'logo.png': { pixels: 192, share: 0.72, corner: 0.225 }
};

function draw({ pixels, share, corner }: Icon): Promise<Buffer> {
  const side = 200 / share;
  const square = `x="${-side / 2}" y="${-side / 2}" width="${side}" height="${side}"`;
  const ground =
    corner === undefined ? '' : `<rect ${square} rx="${corner * side}" fill="${BLUE}"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}"
    viewBox="${-side / 2} ${-side / 2} ${side} ${side}">${ground}${SEAL}</svg>`;
  const image = sharp(Buffer.from(svg));
  // The App Store refuses an icon that has an alpha channel.
  if (corner === 0) image.flatten({ background: BLUE });
  return image.png({ compressionLevel: 9 }).toBuffer();
}

async function generate(): Promise<void> {
  for (const [name, icon] of Object.entries(ICONS)) {
    await writeFile(join(ROOT, 'assets', name), await draw(icon));
  }
  const favicon = await draw({ ...ICONS['logo.png'], pixels: 32, share: 0.86 });
  const address = `data:image/png;base64,${favicon.toString('base64')}`;
  await writeFile(join(__dirname, 'browser/favicon.json'), `${JSON.stringify(address)}\n`);
}

void generate();
