// exifr's bundles do not load in React Native, so we put one together from its modules, as its
// README describes under "Modularity". Those modules come without types.

declare module 'exifr/src/core.mjs' {
  export const tagKeys: Map<string, Map<number, string>>;
  export function parse(
    tiff: Uint8Array,
    options: object
  ): Promise<Record<string, Record<string, unknown> | undefined> | undefined>;
}

declare module 'exifr/src/highlevel/sidecar.mjs' {
  export function sidecar(
    block: Uint8Array,
    options: object,
    type: 'iptc'
  ): Promise<Record<string, string | string[]>>;
}

declare module 'exifr/src/*';
