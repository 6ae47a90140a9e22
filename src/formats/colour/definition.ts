import type { Contents } from '../blocks';
import type { Container } from '../container';
import { unpack } from '../unpack';
import { matrixProfile, profileFromChunks, SRGB_POINTS } from './describe';
import { type Profile, readProfile, type Space, writeProfile } from './profile';

export function spaceOf(container: Container): Space {
  if (container.format === 'heic') return 'RGB ';
  if (container.format === 'png') return container.isGrey ? 'GRAY' : 'RGB ';
  const channels = container.frame.components.length;
  return channels === 1 ? 'GRAY' : channels === 4 ? 'CMYK' : 'RGB ';
}

/** Codecs store equal channels as grey, and spread grey over three. The tone curve stays true. */
function fit(profile: Profile, space: Space): Profile | null {
  if (profile.space === space) return profile;
  const curve = profile.tags.get(profile.space === 'GRAY' ? 'kTRC' : 'gTRC');
  const neutral = curve && space !== 'CMYK' && matrixProfile(SRGB_POINTS, curve);
  if (!neutral) return null;
  if (space === 'RGB ') return neutral;
  const white = [...neutral.tags].filter(([signature]) => signature === 'wtpt');
  return { ...neutral, space, tags: new Map([...white, ['kTRC', curve]]) };
}

function rebuild(profile: Profile | null, space: Space): Uint8Array | null {
  const fitted = profile && fit(profile, space);
  return fitted && writeProfile(fitted);
}

/** The source's embedded profile, rebuilt for pixels in `space`. */
export function embeddedProfile(source: Container, space: Space): Uint8Array | null {
  const [block] = unpack(source.blocks.filter(({ kind }) => kind === 'profile').slice(0, 1));
  const profile = block && !block.deflated ? readProfile(block.data) : null;
  // Viewers ignore a profile that does not suit its own file, so it must not come to life here.
  return profile?.space === spaceOf(source) ? rebuild(profile, space) : null;
}

/** A profile that says what the source's colour chunks say. */
export const describedProfile = (source: Contents, space: Space): Uint8Array | null =>
  rebuild(profileFromChunks(source.colourChunks), space);
