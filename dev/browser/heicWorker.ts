import { heicToPng } from '../heic';

// Answers each HEIC, on the port that came with it, with a PNG or with the reason for having none.
addEventListener('message', ({ data, ports: [port] }: MessageEvent<Uint8Array>) => {
  void heicToPng(data)
    .then(png => new Blob([png as BlobPart]), String)
    .then(answer => port.postMessage(answer));
});

postMessage('ready');
