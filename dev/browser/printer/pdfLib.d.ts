// pdf-lib's build for browsers. Its main one imports a tslib that Metro resolves wrongly.
declare module 'pdf-lib/dist/pdf-lib.min' {
  export * from 'pdf-lib';
}
