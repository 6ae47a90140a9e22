/* eslint-disable @typescript-eslint/no-require-imports --
   These run on first use, since they are slow to start. An import() would make each a download
   of its own, which fails once the network is cut. */

type Heic = typeof import('../heic');
type Pdf = typeof import('./printer/pdf');

export const loadHeic = (): Heic => require('../heic') as Heic;
export const loadPdf = (): Pdf => require('./printer/pdf') as Pdf;
