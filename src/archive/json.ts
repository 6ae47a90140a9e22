/** Gives undefined for text that is not JSON, such as a file whose write was cut short. */
export function parseJson(text: string): unknown {
  try {
    // Trimming takes off the byte order mark that some editors add.
    return JSON.parse(text.trim());
  } catch {
    return undefined;
  }
}

/** For values that passed the same schema, which puts their keys in the same order. */
export const sameJson = (one: unknown, other: unknown): boolean =>
  JSON.stringify(one) === JSON.stringify(other);
