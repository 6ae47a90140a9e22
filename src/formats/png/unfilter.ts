import type { Raster, Size } from '@/types/picture';
import { Problem } from '@/types/problem';

// A PNG filter predicts each byte from the same byte of neighbouring pixels (PNG, section 9.2), so
// each channel can be reconstructed alone. Unused alpha and the low bytes of 16-bit samples are
// skipped, and the loops make no calls. Both matter on Hermes, which has no JIT.

export interface ScanlineLayout extends Size {
  bytesPerSample: number;
  bytesPerPixel: number;
}

/** One channel of one row. Each view starts at the channel's first sample. */
interface ChannelRow {
  input: Uint8Array;
  inputStep: number;
  output: Uint8Array;
  outputStep: number;
  /** The output of the row above. */
  previous: Uint8Array;
}

function unfilterNone({ input, inputStep, output, outputStep }: ChannelRow): void {
  for (let from = 0, to = 0, end = output.length; to < end; from += inputStep, to += outputStep) {
    output[to] = input[from];
  }
}

function unfilterSub({ input, inputStep, output, outputStep }: ChannelRow): void {
  let left = 0;
  for (let from = 0, to = 0, end = output.length; to < end; from += inputStep, to += outputStep) {
    output[to] = left = (input[from] + left) & 255;
  }
}

function unfilterUp({ input, inputStep, output, outputStep, previous }: ChannelRow): void {
  for (let from = 0, to = 0, end = output.length; to < end; from += inputStep, to += outputStep) {
    output[to] = input[from] + previous[to];
  }
}

function unfilterAverage({ input, inputStep, output, outputStep, previous }: ChannelRow): void {
  let left = 0;
  for (let from = 0, to = 0, end = output.length; to < end; from += inputStep, to += outputStep) {
    output[to] = left = (input[from] + ((left + previous[to]) >> 1)) & 255;
  }
}

function unfilterPaeth({ input, inputStep, output, outputStep, previous }: ChannelRow): void {
  let left = 0;
  let upperLeft = 0;
  for (let from = 0, to = 0, end = output.length; to < end; from += inputStep, to += outputStep) {
    const upper = previous[to];
    // Selects the same neighbour as the three absolute distances of PNG, section 9.4.
    const threshold = 3 * upperLeft - left - upper;
    const min = left < upper ? left : upper;
    const max = left < upper ? upper : left;
    const predictor = threshold <= min ? max : threshold >= max ? min : upperLeft;
    output[to] = left = (input[from] + predictor) & 255;
    upperLeft = upper;
  }
}

const UNFILTER_BY_TYPE = [unfilterNone, unfilterSub, unfilterUp, unfilterAverage, unfilterPaeth];

/** Reconstructs the first `channels` channels of inflated, non-interlaced `scanlines` in 8 bits. */
export function unfilterScanlines(
  scanlines: Uint8Array,
  { width, height, bytesPerSample, bytesPerPixel }: ScanlineLayout,
  channels: Raster['channels']
): Raster {
  const inputStride = 1 + width * bytesPerPixel;
  const outputStride = width * channels;
  if (scanlines.length !== height * inputStride) throw new Problem('decode-failed');

  const data = new Uint8Array(height * outputStride);
  let previousRow = new Uint8Array(outputStride);
  for (let y = 0; y < height; y++) {
    const filterType = scanlines[y * inputStride];
    if (filterType >= UNFILTER_BY_TYPE.length) throw new Problem('decode-failed');
    const outputRow = data.subarray(y * outputStride, (y + 1) * outputStride);
    for (let channel = 0; channel < channels; channel++) {
      UNFILTER_BY_TYPE[filterType]({
        input: scanlines.subarray(y * inputStride + 1 + channel * bytesPerSample),
        inputStep: bytesPerPixel,
        output: outputRow.subarray(channel),
        outputStep: channels,
        previous: previousRow.subarray(channel)
      });
    }
    previousRow = outputRow;
  }
  return { width, height, channels, data };
}
