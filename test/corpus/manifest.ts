import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join, sep } from 'node:path';

export interface Sample {
  /** Relative to the folder. */
  name: string;
  path: string;
  /** Unknown for a file that no manifest lists. */
  hasLocation?: boolean;
  mustBeRefused: boolean;
}

/** The columns that count are `file`, and `location` and `refuse`, which say `yes` or `no`. */
function readManifest(path: string) {
  const lines = existsSync(path) ? readFileSync(path, 'utf8').trim().split(/\r?\n/) : [''];
  const [header, ...rows] = lines.map(line => line.split('\t'));
  const records = rows.map(row => Object.fromEntries(header.map((column, i) => [column, row[i]])));
  return new Map(records.map(record => [record.file, record]));
}

/** Every file that the folder's `manifest.tsv` lists, and every other photo below the folder. */
export function photosIn(folder: string): Sample[] {
  const manifest = readManifest(join(folder, 'manifest.tsv'));
  const found = readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter(name => /\.(jpe?g|png|hei[cf])$/i.test(name))
    .map(name => name.replaceAll(sep, '/'));
  return [...new Set([...manifest.keys(), ...found])].sort().map(name => {
    const row = manifest.get(name);
    return {
      name,
      path: join(folder, name),
      hasLocation: row && row.location === 'yes',
      mustBeRefused: row?.refuse === 'yes'
    };
  });
}
