import type { Rect } from '@/types/picture';

/** A stretch of text on one line, from left to right as a PDF holds it, whatever its script. */
export interface Line extends Rect {
  text: string;
}

interface Letter {
  text: string;
  box: DOMRect;
}

const graphemes = new Intl.Segmenter();

function rowsOf(node: Text, range: Range): Letter[][] {
  const rows: Letter[][] = [];
  for (const { segment, index } of graphemes.segment(node.data)) {
    range.setStart(node, index);
    range.setEnd(node, index + segment.length);
    const box = [...range.getClientRects()].find(({ width }) => width > 0);
    if (!box) continue;
    const letter = { text: segment.replace(/^\s+$/, ' '), box };
    const row = rows.at(-1);
    if (row && Math.abs(row[0].box.top - box.top) < box.height / 2) row.push(letter);
    else rows.push([letter]);
  }
  return rows;
}

function lineOf(row: Letter[]): Line {
  row.sort((a, b) => a.box.left - b.box.left);
  const { x, y, height } = row[0].box;
  const width = row[row.length - 1].box.right - x;
  return { text: row.map(letter => letter.text).join(''), x, y, width, height };
}

/** All the text that is laid out in an element, with where it stands. */
export function linesOf(root: HTMLElement): Line[] {
  const walker = root.ownerDocument.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  const range = root.ownerDocument.createRange();
  const lines: Line[] = [];
  while (walker.nextNode()) lines.push(...rowsOf(walker.currentNode as Text, range).map(lineOf));
  return lines;
}
