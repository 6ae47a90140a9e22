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
  let inputIndex = 0;
  for (let i = 0, end = output.length; i < end; i += outputStep, inputIndex += inputStep) {
    output[i] = input[inputIndex];
  }
}

function unfilterSub({ input, inputStep, output, outputStep }: ChannelRow): void {
  let left = 0;
  let inputIndex = 0;
  for (let i = 0, end = output.length; i < end; i += outputStep, inputIndex += inputStep) {
    output[i] = left = (input[inputIndex] + left) & 255;
  }
}

function unfilterUp({ input, inputStep, output, outputStep, previous }: ChannelRow): void {
  let inputIndex = 0;
  for (let i = 0, end = output.length; i < end; i += outputStep, inputIndex += inputStep) {
    output[i] = input[inputIndex] + previous[i];
  }
}

function unfilterAverage({ input, inputStep, output, outputStep, previous }: ChannelRow): void {
  let left = 0;
  let inputIndex = 0;
  for (let i = 0, end = output.length; i < end; i += outputStep, inputIndex += inputStep) {
    output[i] = left = (input[inputIndex] + ((left + previous[i]) >> 1)) & 255;
  }
}

function unfilterPaeth({ input, inputStep, output, outputStep, previous }: ChannelRow): void {
  let left = 0;
  let upperLeft = 0;
  let inputIndex = 0;
  for (let i = 0, end = output.length; i < end; i += outputStep, inputIndex += inputStep) {
    const upper = previous[i];
    // Selects the same neighbour as the three absolute distances of PNG, section 9.4.
    const threshold = 3 * upperLeft - left - upper;
    const min = left < upper ? left : upper;
    const max = left < upper ? upper : left;
    const predictor = threshold <= min ? max : threshold >= max ? min : upperLeft;
    output[i] = left = (input[inputIndex] + predictor) & 255;
    upperLeft = upper;
  }
}

const UNFILTER_BY_TYPE = [unfilterNone, unfilterSub, unfilterUp, unfilterAverage, unfilterPaeth];

const createDecodeError = (message: string): Problem =>
  new Problem('decode-failed', { cause: new RangeError(message) });

/** Reconstructs the first `channels` channels of inflated, non-interlaced `scanlines` in 8 bits. */
export function unfilterScanlines(
  scanlines: Uint8Array,
  { width, height, bytesPerSample, bytesPerPixel }: ScanlineLayout,
  channels: Raster['channels']
): Raster {
  const inputStride = 1 + width * bytesPerPixel;
  const outputStride = width * channels;
  if (scanlines.length !== height * inputStride) {
    throw createDecodeError(
      `scanlines.length is ${scanlines.length}, expected ${height * inputStride}`
    );
  }

  const data = new Uint8Array(height * outputStride);
  let previousRow = new Uint8Array(outputStride);
  for (let y = 0; y < height; y++) {
    const filterType = scanlines[y * inputStride];
    if (filterType >= UNFILTER_BY_TYPE.length) {
      throw createDecodeError(`filterType of row ${y} is ${filterType}, expected 0 to 4`);
    }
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
