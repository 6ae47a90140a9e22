import { bitsOfHex, crcOf, hexOfBits, PAYLOAD_BITS, unpackPayload } from '../payload';

// A convolutional code of constraint length 9 and rate 1/5. Its first two generators are a good
// code by themselves, so a copy that has lost its finest waves can still be read.

export const GENERATORS = [0o561, 0o753, 0o711, 0o557, 0o663];

const MEMORY = 8;
const STATES = 1 << MEMORY;
const CHECK_BITS = 16;
const MESSAGE_BITS = PAYLOAD_BITS + CHECK_BITS;

/** The message, then the zeros that empty the register. */
export const STEPS = MESSAGE_BITS + MEMORY;

/** Each message tried has one chance in 2^28 of passing both CRCs by luck. */
const LIST_SIZE = 128;

const withCheck = (payload: string): string => payload + crcOf(payload, CHECK_BITS, 0x1021);

function parityOf(bits: number): number {
  let parity = 0;
  for (let rest = bits; rest; rest >>= 1) parity ^= rest & 1;
  return parity;
}

const outputsOf = (register: number): number[] => GENERATORS.map(taps => parityOf(register & taps));

/** For each step in turn, one bit from each generator. */
export function encode(payload: string): number[] {
  let register = 0;
  return [...bitsOfHex(withCheck(payload)), ...Array<number>(MEMORY).fill(0)].flatMap(bit => {
    register = ((register << 1) | bit) % (2 * STATES);
    return outputsOf(register);
  });
}

let outputWords: Uint8Array | undefined;

/** How well each possible word of output bits agrees with one step's evidence. */
function agreementsAt(evidence: Float32Array, step: number): number[] {
  let agreements = [0];
  for (let i = GENERATORS.length - 1; i >= 0; i--) {
    const forZero = evidence[step * GENERATORS.length + i];
    agreements = agreements.map(sum => sum + forZero).concat(agreements.map(sum => sum - forZero));
  }
  return agreements;
}

/**
 * Viterbi's forward pass. Two paths enter each state at each step, and differ in the bit that has
 * just left the register. This gives by how much the path with a one there beats the other.
 */
function marginsOf(evidence: Float32Array): Float32Array {
  const words = (outputWords ??= Uint8Array.from({ length: 2 * STATES }, (_, register) =>
    parseInt(outputsOf(register).join(''), 2)
  ));
  const states = STATES;
  const margins = new Float32Array(STEPS * states);
  let scores = new Float64Array(states).fill(-1e30, 1);
  for (let step = 0, at = 0; step < STEPS; step++) {
    const agreements = agreementsAt(evidence, step);
    const next = new Float64Array(states);
    for (let state = 0; state < states; state++, at++) {
      const byZero = scores[state >> 1] + agreements[words[state]];
      const byOne = scores[(state + states) >> 1] + agreements[words[state + states]];
      margins[at] = byOne - byZero;
      next[state] = byOne > byZero ? byOne : byZero;
    }
    scores = next;
  }
  return margins;
}

/** Follows `states` back from the end as far as `step`, and there takes the worse way in. */
interface Detour {
  states: Uint8Array;
  step: number;
  loss: number;
}

/** The state after each step. */
function follow(detour: Detour, margins: Float32Array): Uint8Array {
  const states = detour.states.slice();
  for (let step = Math.min(detour.step, STEPS - 1); step > 0; step--) {
    const state = states[step];
    const oneIsBetter = margins[step * STATES + state] > 0;
    const byOne = step === detour.step ? !oneIsBetter : oneIsBetter;
    states[step - 1] = (byOne ? state + STATES : state) >> 1;
  }
  return states;
}

/** Keeps the list in order of loss, and no longer than it needs to be. */
function enlist(list: Detour[], detour: Detour): void {
  let at = Math.min(list.length, LIST_SIZE - 1);
  for (; list[at - 1].loss > detour.loss; at--) list[at] = list[at - 1];
  list[at] = detour;
}

/**
 * Tries the likeliest messages in order, and gives the payload of the first that passes every
 * check. `evidence` is in the order of `encode`, positive for a zero and negative for a one.
 */
export function decode(evidence: Float32Array): string | null {
  const margins = marginsOf(evidence);
  const list: Detour[] = [{ states: new Uint8Array(STEPS), step: STEPS, loss: 0 }];
  for (let rank = 0; rank < list.length; rank++) {
    const detour = list[rank];
    const states = follow(detour, margins);
    const message = hexOfBits(states.subarray(0, MESSAGE_BITS).map(state => state & 1));
    const payload = message.slice(0, PAYLOAD_BITS / 4);
    if (unpackPayload(payload) && withCheck(payload) === message) return payload;
    for (let step = MEMORY; step < detour.step; step++) {
      const loss = detour.loss + Math.abs(margins[step * STATES + states[step]]);
      if (list.length < LIST_SIZE || loss < list[LIST_SIZE - 1].loss) {
        enlist(list, { states, step, loss });
      }
    }
  }
  return null;
}
