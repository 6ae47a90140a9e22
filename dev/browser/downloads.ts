import type { PhotoSaver, Sharer } from '@/types/services';
import { isOn } from './device';
import { readBlob } from './files';

/** A page is not told when a download has read its file. */
const DOWNLOAD_MS = 60_000;
/** Chromium drops every download past the tenth in one second. */
const GAP_MS = 120;

async function download(path: string, type = 'application/octet-stream'): Promise<void> {
  const href = URL.createObjectURL(await readBlob(path, type));
  const name = path.slice(path.lastIndexOf('/') + 1);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_MS);
  await new Promise(resolve => setTimeout(resolve, GAP_MS));
}

export const sharer: Sharer = { share: download };

export const saver: PhotoSaver = {
  async save(path) {
    if (isOn('deny-write')) return 'denied';
    await download(path);
    return 'granted';
  }
};
