import { Buffer } from 'buffer';
import {
  beginText,
  endText,
  PDFDocument,
  PDFHexString,
  PDFName,
  setFontAndSize,
  setTextMatrix,
  showText
} from 'pdf-lib/dist/pdf-lib.min';
import type { PDFContext, PDFPage, PDFRef } from 'pdf-lib';
import { PAPER } from '@/types/services';
import type { Line } from './lines';
import { AREA, POINTS_PER_PIXEL } from './paginate';
import type { Printout } from './paginate';

// Each sheet is a picture with its text laid over it in fonts whose letters are blank, so that any
// script can be selected and searched with no font file. A font covers 256 code points in a row.

/** In thousandths of the font's size. */
const LETTER = { width: 500, ascent: 800, descent: 200 };
const CODES = Array.from({ length: 256 }, (_, code) => code);

const hexOf = (codes: number[]): string => Buffer.from(codes).toString('hex');
const utf16Of = (point: number): string =>
  Buffer.from(String.fromCodePoint(point), 'utf16le').swap16().toString('hex');

/** A Type 3 font (ISO 32000-1, 9.6.5) with the map that gives its codes their meaning (9.10.3). */
function addBlankFont(context: PDFContext, block: number): PDFRef {
  const blank = context.register(context.stream(`${LETTER.width} 0 d0`));
  const toUnicode = `/CIDInit /ProcSet findresource begin 12 dict begin begincmap
    /CMapName /Block${block} def /CMapType 2 def
    1 begincodespacerange <00> <ff> endcodespacerange
    1 beginbfrange <00> <ff> <${utf16Of(block << 8)}> endbfrange
    endcmap CMapName currentdict /CMap defineresource pop end end`;
  const font = context.obj({
    Type: 'Font',
    Subtype: 'Type3',
    FontBBox: [0, -LETTER.descent, LETTER.width, LETTER.ascent],
    FontMatrix: [0.001, 0, 0, 0.001, 0, 0],
    CharProcs: { blank },
    Encoding: { Differences: [0, ...CODES.map(() => 'blank')] },
    FirstChar: 0,
    LastChar: 255,
    Widths: CODES.map(() => LETTER.width),
    ToUnicode: context.register(context.stream(toUnicode))
  });
  return context.register(font);
}

function runsOf(points: number[]): { block: number; codes: number[] }[] {
  const runs: { block: number; codes: number[] }[] = [];
  for (const point of points) {
    const [block, code] = [point >> 8, point & 255];
    const run = runs.at(-1);
    if (run?.block === block) run.codes.push(code);
    else runs.push({ block, codes: [code] });
  }
  return runs;
}

function addLine(page: PDFPage, line: Line, fonts: Map<number, PDFRef>): void {
  const points = Array.from(line.text, letter => letter.codePointAt(0) ?? 0);
  const size = line.height * POINTS_PER_PIXEL;
  const stretch = (line.width * POINTS_PER_PIXEL * 1000) / (points.length * LETTER.width);
  const x = PAPER.margin + line.x * POINTS_PER_PIXEL;
  const top = PAPER.height - PAPER.margin - line.y * POINTS_PER_PIXEL;
  const baseline = top - (size * LETTER.ascent) / 1000;
  page.pushOperators(beginText(), setTextMatrix(stretch / size, 0, 0, 1, x, baseline));
  for (const { block, codes } of runsOf(points)) {
    const name = PDFName.of(`Block${block}`);
    const font = fonts.get(block) ?? addBlankFont(page.doc.context, block);
    fonts.set(block, font);
    page.node.setFontDictionary(name, font);
    page.pushOperators(setFontAndSize(name, size), showText(PDFHexString.of(hexOf(codes))));
  }
  page.pushOperators(endText());
}

export async function writePdf({ title, language, sheets }: Printout): Promise<Uint8Array> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(title);
  pdf.setLanguage(language);
  const fonts = new Map<number, PDFRef>();
  const [width, height] = [AREA.width * POINTS_PER_PIXEL, AREA.height * POINTS_PER_PIXEL];
  for (const { picture, lines } of sheets) {
    const page = pdf.addPage([PAPER.width, PAPER.height]);
    const y = PAPER.height - PAPER.margin - height;
    page.drawImage(await pdf.embedJpg(picture), { x: PAPER.margin, y, width, height });
    for (const line of lines) addLine(page, line, fonts);
  }
  return pdf.save();
}
