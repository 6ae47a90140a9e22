import { findText, hasText, latin1 } from './bytes';
import { LIMITS } from './limits';

// One forward pass over the bytes. A packet can hold megabytes of Base64, which is never turned
// into text here, and a packet that breaks off still gives the values before the break.

const OPEN = 0x3c;
const CLOSE = 0x3e;
const SLASH = 0x2f;
const EQUALS = 0x3d;
const SPACE = 0x20;
const QUOTES = [0x22, 0x27];
const LONGEST_NAME = 200;

/** RDF's own scaffolding, which says nothing about the photo. */
const SYNTAX = /^(rdf:|x:x[am]pmeta$)/;
const SILENT_ATTRIBUTE = /^(xml|rdf:(parseType|datatype|nodeID)$)/;

interface XmpProperty {
  /** Prefixed names, from the outermost structure to the field. List items add no name. */
  path: string[];
  /** A view into the packet, with its entities as written. */
  value: Uint8Array;
}

function skipSpace(bytes: Uint8Array, at: number): number {
  while (bytes[at] <= SPACE) at++;
  return at;
}

function nameAt(bytes: Uint8Array, start: number): string {
  let end = start;
  for (let byte = bytes[end]; byte > SPACE && end - start < LONGEST_NAME; byte = bytes[++end]) {
    if (byte === CLOSE || byte === SLASH || byte === EQUALS) break;
  }
  return latin1(bytes.subarray(start, end));
}

export function readXmp(bytes: Uint8Array): { properties: XmpProperty[]; whole: boolean } {
  const properties: XmpProperty[] = [];
  const open: string[] = [];
  let steps = 0;
  let sawRoot = false;

  function add(names: string[], start: number, end: number): void {
    const from = skipSpace(bytes, start);
    if (from >= end) return;
    const path = names.filter(name => !SYNTAX.test(name));
    properties.push({
      path: path.length ? path : names.slice(-1),
      value: bytes.subarray(from, end)
    });
  }

  // Each of these takes the position of a `<`, and gives the position after its `>`, or -1.

  function skipTo(ending: string, at: number): number {
    const end = findText(bytes, ending, at);
    return end < 0 ? -1 : end + ending.length;
  }

  function startTag(start: number): number {
    const element = nameAt(bytes, start + 1);
    if (open.push(element) > LIMITS.depth * 2) return -1;
    sawRoot ||= /:(RDF|x[am]pmeta)$/.test(element);
    let at = skipSpace(bytes, start + 1 + element.length);
    while (bytes[at] !== CLOSE && bytes[at] !== SLASH) {
      const attribute = nameAt(bytes, at);
      const quote = skipSpace(bytes, skipSpace(bytes, at + attribute.length) + 1);
      const end = QUOTES.includes(bytes[quote]) ? bytes.indexOf(bytes[quote], quote + 1) : -1;
      if (end < 0 || ++steps > LIMITS.properties) return -1;
      if (!SILENT_ATTRIBUTE.test(attribute)) add([...open, attribute], quote + 1, end);
      at = skipSpace(bytes, end + 1);
    }
    if (bytes[at] === SLASH) open.pop();
    return skipTo('>', at);
  }

  function markup(at: number): number {
    if (bytes[at + 1] === SLASH) return open.pop() === undefined ? -1 : skipTo('>', at);
    if (++steps > LIMITS.properties) return -1;
    if (hasText(bytes, '<?', at)) return skipTo('?>', at);
    if (hasText(bytes, '<!--', at)) return skipTo('-->', at);
    if (!hasText(bytes, '<![CDATA[', at)) return startTag(at);
    const end = skipTo(']]>', at);
    if (open.length) add(open, at + '<![CDATA['.length, end - ']]>'.length);
    return end;
  }

  for (let at = 0, next = bytes.indexOf(OPEN); next >= 0; next = bytes.indexOf(OPEN, at)) {
    if (open.length) add(open, at, next);
    at = markup(next);
    if (at < 0) return { properties, whole: false };
  }
  return { properties, whole: sawRoot && !open.length };
}
