// These builders share no code with src/formats, so that a test does not judge it by its own rules.

export type Part = Uint8Array | number[] | string;

/** Strings are Latin-1, which is one byte a character. */
export const join = (...parts: Part[]) =>
  Buffer.concat(
    parts.map(part => (typeof part === 'string' ? Buffer.from(part, 'latin1') : Buffer.from(part)))
  );

export const utf8 = (text: string) => Buffer.from(text);
export const u16 = (value: number) => Buffer.from([value >> 8, value]);
export const u32 = (value: number) => join(u16(value >> 16), u16(value));
export const zeros = (count: number) => Buffer.alloc(count);

export function box(type: string, ...parts: Part[]) {
  const body = join(...parts);
  return join(u32(body.length + 8), type, body);
}
