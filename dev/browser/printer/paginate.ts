import { PAPER } from '@/types/services';
import { bytesOf } from '../files';
import { drawingSurface } from '../surface';
import { linesOf } from './lines';
import type { Line } from './lines';

export interface Sheet {
  /** A JPEG of all that lies inside the margins. */
  picture: Uint8Array;
  lines: Line[];
}

export interface Printout {
  title: string;
  language: string;
  sheets: Sheet[];
}

export const POINTS_PER_PIXEL = 72 / 96;

/** What the margins leave of a sheet, in CSS pixels. */
export const AREA = {
  width: Math.floor((PAPER.width - 2 * PAPER.margin) / POINTS_PER_PIXEL),
  height: Math.floor((PAPER.height - 2 * PAPER.margin) / POINTS_PER_PIXEL)
};

const GAP = 40;
const STRIDE = AREA.width + GAP;
/** 288 dots an inch. */
const SHARPNESS = 3;
const NOT_XML = /[^\t\n\r\x20-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

/** With a column for each sheet, the browser places the breaks by the page's own CSS rules. */
const COLUMNS = `width: ${AREA.width}px; height: ${AREA.height}px; margin: 0; padding: 0;
  columns: 1; column-gap: ${GAP}px; column-fill: auto`;

async function load(frame: HTMLIFrameElement, html: string): Promise<Document> {
  frame.sandbox.add('allow-same-origin');
  frame.ariaHidden = 'true';
  frame.inert = true;
  frame.style.cssText = `position: fixed; right: 100%; border: 0; width: ${AREA.width}px`;
  frame.srcdoc = html;
  await new Promise(resolve => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  if (!frame.contentDocument) throw new Error('The page to print did not load');
  return frame.contentDocument;
}

async function draw(xhtml: string, left: number): Promise<Uint8Array> {
  const size = { width: AREA.width * SHARPNESS, height: AREA.height * SHARPNESS };
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${AREA.width}" height="${AREA.height}">
    <foreignObject x="${-left}" width="${left + STRIDE}" height="100%">${xhtml}</foreignObject></svg>`;
  const image = new Image();
  await new Promise((resolve, reject) => {
    image.addEventListener('load', resolve);
    image.addEventListener('error', () => reject(new Error('The page could not be drawn')));
    // From an object URL, the image would lock the canvas against reading.
    image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  });
  const surface = drawingSurface(size);
  surface.fillStyle = 'white';
  surface.fillRect(0, 0, size.width, size.height);
  surface.drawImage(image, 0, 0, size.width, size.height);
  return bytesOf(await surface.canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 }));
}

export async function paginate(html: string): Promise<Printout> {
  const frame = document.createElement('iframe');
  try {
    const page = await load(frame, html.replace(NOT_XML, '\ufffd'));
    page.body.style.cssText += COLUMNS;
    const lines = linesOf(page.body);
    const xhtml = new XMLSerializer().serializeToString(page.documentElement);
    const sheets: Sheet[] = [];
    for (let left = 0; left < page.body.scrollWidth; left += STRIDE) {
      sheets.push({
        picture: await draw(xhtml, left),
        lines: lines
          .map(line => ({ ...line, x: line.x - left }))
          .filter(({ x }) => x >= -GAP / 2 && x < STRIDE - GAP / 2)
      });
    }
    return { title: page.title, language: page.documentElement.lang, sheets };
  } finally {
    frame.remove();
  }
}
