import { hasher } from '@/platform/crypto';

/** libheif takes seconds over a photo, so it runs off the page's thread, as a phone's decoder does. */
const worker = new Worker(new URL('./heicWorker', window.location.href));

/** Once this has settled, decoding makes no request. */
export const heicDecoderLoaded = new Promise((resolve, reject) => {
  worker.addEventListener('message', resolve);
  worker.addEventListener('error', () => reject(new Error('The HEIC decoder did not load')));
});

async function askWorker(bytes: Uint8Array): Promise<Blob> {
  await heicDecoderLoaded;
  const { port1, port2 } = new MessageChannel();
  worker.postMessage(bytes, [port2]);
  const { data } = await new Promise<MessageEvent<Blob | string>>(resolve => {
    port1.onmessage = resolve;
  });
  port1.close();
  if (typeof data === 'string') throw new Error(data);
  return data;
}

/** The preview, the search for a mark and the job each open the same photo. */
let latest: { sha256: string; png: Blob } | undefined;

export async function decodeHeic(bytes: Uint8Array): Promise<Blob> {
  const sha256 = await hasher.sha256(bytes);
  if (latest?.sha256 !== sha256) latest = { sha256, png: await askWorker(bytes) };
  return latest.png;
}
