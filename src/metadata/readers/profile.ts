import type { Block } from '@/formats/blocks';
import { fourCc, u32 } from '@/formats/bytes';
import { isAnonymous, readProfile } from '@/formats/colour/profile';
import { type Reading, unreadable } from '../reading';
import { decodeField, decodeUtf16, tidy } from '../text';

/** Where the header has the codes of the device's maker and of the profile's creator. */
const ORIGIN_FIELDS = [48, 80];

/** The three types of text (ICC.1:2001-04, 6.5.17, and ICC.1:2022, 10.15 and 10.24). */
function textOf(body: Uint8Array = new Uint8Array(0)): string {
  const type = fourCc(body, 0);
  if (type !== 'mluc') return tidy(decodeField(body.subarray(type === 'desc' ? 12 : 8)));
  const start = u32(body, 24);
  return tidy(decodeUtf16(body.subarray(start, start + u32(body, 20)), false));
}

export function readColourProfile(block: Block): Reading {
  const profile = readProfile(block.data);
  if (!profile) return unreadable(block);
  if (isAnonymous(block)) return {};
  const origins = [
    ...['dmnd', 'dmdd', 'dscm', 'cprt'].map(tag => textOf(profile.tags.get(tag))),
    ...ORIGIN_FIELDS.map(at => tidy(fourCc(block.data, at)).toUpperCase()),
    block.label ?? ''
  ];
  return {
    facts: [
      ['Colour profile', textOf(profile.tags.get('desc')) || 'ICC'],
      ['Colour profile’s origin', [...new Set(origins.filter(Boolean))].join(', ')]
    ]
  };
}
