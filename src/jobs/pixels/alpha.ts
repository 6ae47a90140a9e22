import type { Raster } from '@/types/picture';

// Three ways to settle a piece's alpha channel. An encoder may add one, or drop an opaque one.

/** Wipes what can hide in transparency: colour under clear pixels, and text in alpha's last bit. */
function scrub(raster: Raster): Raster {
  const { data } = raster;
  for (let at = 3, end = data.length; at < end; at += 4) {
    const alpha = data[at];
    if (alpha === 254) data[at] = 255;
    else if (alpha <= 1) data[at] = data[at - 1] = data[at - 2] = data[at - 3] = 0;
  }
  return raster;
}

function flattenOnWhite({ width, height, data: rgba }: Raster): Raster {
  const data = new Uint8Array(width * height * 3);
  for (let from = 0, to = 0, end = data.length; to < end; from += 4, to += 3) {
    const alpha = rgba[from + 3];
    if (alpha >= 254) {
      data[to] = rgba[from];
      data[to + 1] = rgba[from + 1];
      data[to + 2] = rgba[from + 2];
    } else {
      const cover = alpha <= 1 ? 0 : alpha / 255;
      const white = 255 * (1 - cover) + 0.5;
      data[to] = rgba[from] * cover + white;
      data[to + 1] = rgba[from + 1] * cover + white;
      data[to + 2] = rgba[from + 2] * cover + white;
    }
  }
  return { width, height, channels: 3, data };
}

function addOpaqueAlpha({ width, height, data: rgb }: Raster): Raster {
  const data = new Uint8Array(width * height * 4).fill(255);
  for (let from = 0, to = 0, end = data.length; to < end; from += 3, to += 4) {
    data[to] = rgb[from];
    data[to + 1] = rgb[from + 1];
    data[to + 2] = rgb[from + 2];
  }
  return { width, height, channels: 4, data };
}

/** The piece as it looks, with this many channels and nothing hidden. It may change in place. */
export function settleAlpha(raster: Raster, channels: Raster['channels']): Raster {
  if (raster.channels === 3) return channels === 3 ? raster : addOpaqueAlpha(raster);
  return channels === 3 ? flattenOnWhite(raster) : scrub(raster);
}

export function isTransparent({ channels, data }: Raster): boolean {
  if (channels === 3) return false;
  for (let at = 3, end = data.length; at < end; at += 4) if (data[at] !== 255) return true;
  return false;
}
