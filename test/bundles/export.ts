import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runExpo } from '../../dev/expoCli';

const PLATFORMS = ['ios', 'android'] as const;

/** Hermes's compiler has no build for Linux on Arm, so there a bundle stays JavaScript. */
const COMPILES = process.platform !== 'linux' || process.arch === 'x64';

export interface Bundle {
  platform: (typeof PLATFORMS)[number];
  kind: 'Hermes bytecode' | 'JavaScript';
  bytes: number;
  /** Every module in it, as a path from the project's root. */
  sources: string[];
}

const readJson = async (path: string) => JSON.parse(await readFile(path, 'utf8'));

/** Compiles the phone entry to Hermes bytecode, as a release does. It needs no platform SDK. */
export async function exportBundles(): Promise<Bundle[]> {
  const folder = await mkdtemp(join(tmpdir(), 'stillseal-bundles-'));
  try {
    const options = PLATFORMS.flatMap(platform => ['--platform', platform]);
    if (!COMPILES) options.push('--no-bytecode');
    await runExpo(['export', ...options, '--source-maps', '--output-dir', folder]);
    const { fileMetadata } = await readJson(join(folder, 'metadata.json'));
    return await Promise.all(
      PLATFORMS.map(async platform => {
        const file = join(folder, fileMetadata[platform].bundle);
        const { sources }: { sources: string[] } = await readJson(`${file}.map`);
        return {
          platform,
          kind: file.endsWith('.hbc') ? 'Hermes bytecode' : 'JavaScript',
          bytes: (await stat(file)).size,
          sources: sources.map(source => source.replace(/^\//, ''))
        };
      })
    );
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
