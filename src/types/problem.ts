export const PROBLEM_CODES = [
  'cancelled',
  'empty-file',
  'not-a-photo',
  'unsupported-format',
  'damaged',
  'decode-failed',
  'unreadable-file',
  'file-too-large',
  'too-many-pixels',
  'too-many-photos',
  'too-small',
  'owner-missing',
  'owner-too-long',
  'note-too-long',
  'already-marked',
  'mark-unreadable',
  'leftovers',
  'not-enough-storage',
  'interrupted',
  'record-missing',
  'record-unreadable',
  'image-missing',
  'image-changed',
  'zip-not-an-archive',
  'zip-damaged',
  'zip-too-new',
  'unexpected'
] as const;
export type ProblemCode = (typeof PROBLEM_CODES)[number];

export const isProblemCode = (text: unknown): text is ProblemCode =>
  PROBLEM_CODES.some(code => code === text);

/** A failure with a cause that the user can be told. `lang` holds the words for each code. */
export class Problem extends Error {
  readonly code: ProblemCode;
  /** A short fact that reads the same in every language, such as "WebP". Never a path. */
  readonly fact?: string;

  constructor(code: ProblemCode, options: { fact?: string; cause?: unknown } = {}) {
    super(options.fact ? `${code}: ${options.fact}` : code, { cause: options.cause });
    this.code = code;
    this.fact = options.fact;
  }
}

export function toProblem(error: unknown, otherwise: ProblemCode = 'unexpected'): Problem {
  return error instanceof Problem ? error : new Problem(otherwise, { cause: error });
}
