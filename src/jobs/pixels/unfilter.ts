// PNG's row filters, undone in place (ISO 15948, section 9). These loops see every sample of a
// photo on an interpreter, so each walks one channel at a time, with its neighbours in variables.

type Unfilter = (row: Uint8Array, above: Uint8Array, pixelBytes: number) => void;

const none: Unfilter = () => {};

const sub: Unfilter = (row, _above, pixelBytes) => {
  for (let first = 0, end = row.length; first < pixelBytes; first++) {
    for (let at = first, left = 0; at < end; at += pixelBytes) row[at] = left += row[at];
  }
};

const up: Unfilter = (row, above) => {
  for (let at = 0, end = row.length; at < end; at++) row[at] += above[at];
};

const average: Unfilter = (row, above, pixelBytes) => {
  for (let first = 0, end = row.length; first < pixelBytes; first++) {
    for (let at = first, left = 0; at < end; at += pixelBytes) {
      row[at] = left = (row[at] + ((left + above[at]) >> 1)) & 0xff;
    }
  }
};

/** Which neighbour is nearest to `left + top - corner` follows from one threshold. */
const paeth: Unfilter = (row, above, pixelBytes) => {
  for (let first = 0, end = row.length; first < pixelBytes; first++) {
    for (let at = first, left = 0, corner = 0; at < end; at += pixelBytes) {
      const top = above[at];
      const threshold = 3 * corner - left - top;
      if (left < top) {
        if (threshold < top) left = threshold <= left ? top : corner;
      } else if (threshold > top) left = threshold >= left ? top : corner;
      row[at] = left = (left + row[at]) & 0xff;
      corner = top;
    }
  }
};

/** By filter type. */
export const UNFILTERS = [none, sub, up, average, paeth];
