import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runExpo } from '../../dev/expoCli';

const PLATFORMS = ['ios', 'android'] as const;

export interface Bundle {
  platform: (typeof PLATFORMS)[number];
  /** The size of the Hermes bytecode. */
  bytes: number;
  /** Every module in it, as a path from the project's root. */
  sources: string[];
}

const readJson = async (path: string) => JSON.parse(await readFile(path, 'utf8'));

/** Compiles the phone entry to Hermes bytecode, as a release does. It needs no platform SDK. */
export async function exportBundles(): Promise<Bundle[]> {
  const folder = await mkdtemp(join(tmpdir(), 'stillseal-bundles-'));
  try {
    const platforms = PLATFORMS.flatMap(platform => ['--platform', platform]);
    await runExpo(['export', ...platforms, '--source-maps', '--output-dir', folder]);
    const { fileMetadata } = await readJson(join(folder, 'metadata.json'));
    return await Promise.all(
      PLATFORMS.map(async platform => {
        const file = join(folder, fileMetadata[platform].bundle);
        if (!file.endsWith('.hbc'))
          throw new Error(`The ${platform} bundle is not Hermes bytecode`);
        const { sources }: { sources: string[] } = await readJson(`${file}.map`);
        return {
          platform,
          bytes: (await stat(file)).size,
          sources: sources.map(source => source.replace(/^\//, ''))
        };
      })
    );
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
