import { parseArgs } from 'node:util';
import { OUTPUT_FORMATS, type OutputFormat } from '@/types/picture';

const KINDS = ['review', 'clean', 'protect', 'verify'] as const;

export const USAGE = `Usage: npm run -s job -- KIND --archive DIR [options] FILE...

  KIND               ${KINDS.join(', ')}
  --archive DIR      The folder that holds the archive. It is made if it is missing.
  --owner TEXT       protect: the owner text, 1 to 64 characters
  --format png|jpeg  protect: the output format. The default is png.
  --lossless         clean: keep a JPEG's picture data as it is`;

export interface Command {
  kind: (typeof KINDS)[number];
  archive: string;
  owner: string;
  format: OutputFormat;
  lossless: boolean;
  files: string[];
}

export class UsageError extends Error {}

function oneOf<T extends string>(name: string, known: readonly T[], given?: string): T {
  const found = known.find(each => each === given);
  if (!found) throw new UsageError(`${name} must be one of: ${known.join(', ')}.`);
  return found;
}

export function parseCommand(args: string[]): Command | 'help' {
  let parsed;
  try {
    parsed = parseArgs({
      args,
      allowPositionals: true,
      options: {
        archive: { type: 'string' },
        owner: { type: 'string', default: '' },
        format: { type: 'string', default: 'png' },
        lossless: { type: 'boolean', default: false },
        help: { type: 'boolean', short: 'h' }
      }
    });
  } catch (error) {
    throw new UsageError((error as Error).message);
  }
  const { archive, owner, format, lossless, help } = parsed.values;
  if (help) return 'help';
  const [first, ...files] = parsed.positionals;
  const kind = oneOf('KIND', KINDS, first);
  if (!archive) throw new UsageError('Name the archive’s folder with --archive.');
  if (files.length === 0) throw new UsageError('Name at least one file.');
  return {
    kind,
    archive,
    owner,
    format: oneOf('--format', OUTPUT_FORMATS, format),
    lossless,
    files
  };
}
