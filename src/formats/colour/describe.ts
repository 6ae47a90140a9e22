import type { ColourChunks } from '../blocks';
import { be16, be32, concat, u32 } from '../bytes';
import { type Chromaticities, matricesOf } from './matrices';
import { D50, fixedPoint, type Profile } from './profile';

// Profiles for colour that a PNG or HEIC states in numbers, since a JPEG has no other way to say it.

const D65 = [0.3127, 0.329];
export const SRGB_POINTS = [...D65, 0.64, 0.33, 0.3, 0.6, 0.15, 0.06];

const numeric = (type: string, values: number[]): Uint8Array =>
  concat([type, be32(0), fixedPoint(values)]);

const parametric = (formula: number, values: number[]): Uint8Array =>
  concat(['para', be32(0), be16(formula), be16(0), fixedPoint(values)]);

const SRGB_CURVE = parametric(3, [2.4, 1 / 1.055, 0.055 / 1.055, 1 / 12.92, 0.04045]);

// Code points of ITU-T H.273. Phones label plain sRGB photos with their video encoder's defaults
// (BT.601 or BT.709), and viewers show those as sRGB, so they have no entry.
const WIDE_GAMUTS: Record<number, Chromaticities | undefined> = {
  9: [...D65, 0.708, 0.292, 0.17, 0.797, 0.131, 0.046],
  11: [0.314, 0.351, 0.68, 0.32, 0.265, 0.69, 0.15, 0.06],
  12: [...D65, 0.68, 0.32, 0.265, 0.69, 0.15, 0.06]
};
const GAMMAS: Record<number, number | undefined> = { 4: 2.2, 5: 2.8, 8: 1 };
const HDR_TRANSFERS = [16, 18];

export function matrixProfile(points: Chromaticities, curve: Uint8Array): Profile | null {
  const { primaries, adaptation } = matricesOf(points);
  if (!primaries.flat().every(value => Math.abs(value) < 4)) return null;
  const tags = new Map([
    ['wtpt', numeric('XYZ ', D50)],
    [
      'chad',
      numeric(
        'sf32',
        [0, 1, 2].flatMap(row => adaptation.map(column => column[row]))
      )
    ]
  ]);
  ['r', 'g', 'b'].forEach((channel, i) => {
    tags.set(`${channel}XYZ`, numeric('XYZ ', primaries[i])).set(`${channel}TRC`, curve);
  });
  return {
    version: [4, 3],
    deviceClass: 'mntr',
    space: 'RGB ',
    connection: 'XYZ ',
    intent: 0,
    tags
  };
}

function fromCodePoints(cICP: Uint8Array): Profile | null {
  const [points, gamma] = [WIDE_GAMUTS[cICP[0]], GAMMAS[cICP[1]]];
  const isHdr = HDR_TRANSFERS.includes(cICP[1]);
  if (!points && !gamma && !isHdr) return null;
  const profile = matrixProfile(points ?? SRGB_POINTS, gamma ? parametric(0, [gamma]) : SRGB_CURVE);
  if (!profile || !isHdr) return profile;
  // No curve can say PQ or HLG. From version 4.4 a profile holds the code points themselves.
  profile.tags.set('cicp', concat(['cicp', be32(0), cICP]));
  return { ...profile, version: [4, 4] };
}

/** Null where they amount to sRGB, which needs no profile. The order is PNG's (table 1). */
export function profileFromChunks({ cICP, sRGB, gAMA, cHRM }: ColourChunks): Profile | null {
  if (cICP) return fromCodePoints(cICP);
  if (sRGB) return null;
  const points = SRGB_POINTS.map((usual, i) => (cHRM ? u32(cHRM, 4 * i) / 1e5 : usual));
  const gamma = gAMA && u32(gAMA, 0) ? 1e5 / u32(gAMA, 0) : 2.2;
  // Gamma 2.2 is how writers spell sRGB's curve for decoders that lack the sRGB chunk.
  const isUsual =
    Math.abs(gamma - 2.2) < 0.01 &&
    points.every((value, i) => Math.abs(value - SRGB_POINTS[i]) < 0.002);
  return isUsual ? null : matrixProfile(points, gAMA ? parametric(0, [gamma]) : SRGB_CURVE);
}
