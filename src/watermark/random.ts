/** Numbers from 0 up to 1. Both marks' layouts come from this sequence, so it can never change. */
export function seededRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}
