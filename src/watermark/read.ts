import type { FineReading } from './fine/read';
import type { SturdyReading } from './sturdy/read';

export { readFineMark } from './fine/read';
export { readSturdyMark } from './sturdy/read';

/** A payload, and where its mark lay: `findChanges` lines a copy up by that. */
export type Reading = FineReading | SturdyReading;
