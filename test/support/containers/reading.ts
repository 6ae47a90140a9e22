import { readContainer } from '@/formats/container';
import { inspect } from '@/formats/inspect';
import { rewrite } from '@/formats/rewrite';
import { reviewContainer } from '@/metadata/review';
import { tagWords } from '@/metadata/words';
import type { Language } from '@/types/settings';

// src/formats and src/metadata, from bytes to bytes.

interface Sources {
  colourFrom?: Uint8Array | null;
  carryFrom?: Uint8Array;
}

export const rewritten = (file: Uint8Array, { colourFrom, carryFrom }: Sources = {}) =>
  Buffer.concat(
    rewrite(readContainer(file), {
      colourFrom: colourFrom && readContainer(colourFrom),
      carryFrom: carryFrom && readContainer(carryFrom)
    })
  );

export const inspected = (file: Uint8Array) => inspect(readContainer(file));

/** `shown` has the values that the screen lists under each name. */
export async function reviewed(file: Uint8Array, language: Language = 'en') {
  const review = await reviewContainer(readContainer(file));
  const shown: Record<string, string[]> = {};
  for (const { name, value } of review.tags.map(tag => tagWords(tag, language))) {
    shown[name] = [...(shown[name] ?? []), value];
  }
  return { ...review, shown };
}
