import { execFile } from 'node:child_process';

export type Tags = Record<string, unknown>;

/** Every tag of each file, under `Group:Name`, by the file's path. One call reads them all. */
export function readTags(paths: string[], ...options: string[]): Promise<Map<string, Tags>> {
  const args = ['-json', '-G1', '-n', '-quiet', ...options, '-@', '-'];
  return new Promise((resolve, reject) => {
    // ExifTool exits with 1 if it cannot read one of the files, and still reports the others.
    const child = execFile('exiftool', args, { maxBuffer: 2 ** 29 }, (error, output) => {
      if (error?.code === 'ENOENT') return reject(new Error('These checks need exiftool on PATH.'));
      resolve(new Map(JSON.parse(output || '[]').map((tags: Tags) => [tags.SourceFile, tags])));
    });
    child.stdin?.end(paths.join('\n'));
  });
}

/** The file system's facts, and the tags that describe a picture and its colour. */
const HARMLESS = [
  /^(SourceFile|System:|ExifTool:ExifToolVersion|Composite:(ImageSize|Megapixels))/,
  /^File:(FileType|MIMEType|Image(Width|Height)|EncodingProcess|BitsPerSample|ColorComponents|YCbCrSubSampling)/,
  /^(JFIF:(JFIFVersion|ResolutionUnit|[XY]Resolution|Thumbnail(Width|Height))|Adobe:)/,
  /^PNG:(Image(Width|Height)|BitDepth|ColorType|Compression|Filter|Interlace|Palette|Transparency)$/,
  /^(PNG:(Gamma|SRGBRendering|(WhitePoint|Red|Green|Blue)[XY])$|PNG-cICP:)/,
  /^ICC-header:(Profile(Version|Class|ConnectionSpace|FileSignature)|ColorSpaceData|RenderingIntent|ConnectionSpaceIlluminant)$/,
  /^(ICC_Profile:(MediaWhitePoint|ChromaticAdaptation|\w+(MatrixColumn|TRC)|(AToB|BToA)\d)$|ICC-cicp:)/
];

/** The tags that a clean file must not have. A profile's other fields must be zero or `none`. */
export function tellingTags(tags: Tags) {
  const isBlanked = (name: string) =>
    /^(ICC|PNG:ProfileName)/.test(name) && /^([0: ]*|none)$/.test(String(tags[name]));
  return Object.keys(tags).filter(
    name => !isBlanked(name) && !HARMLESS.some(pattern => pattern.test(name))
  );
}
