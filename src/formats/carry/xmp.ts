import { buf as crc32 } from 'crc-32';
import { be32, bufferOf, concat, findText, latin1 } from '../bytes';
import { readXmp } from '../xmp';

export interface Xmp {
  packet: Uint8Array;
  /** The properties that a JPEG kept in further segments (XMP part 3, section 1.1.3.1). */
  extension?: Uint8Array;
}

interface FittedXmp {
  packet: Uint8Array;
  extension?: { guid: string; data: Uint8Array };
}

const ROOT_END = '</rdf:RDF>';

/** A copy that asks for no turn, and no longer announces a video, which is not carried. */
export function uprightXmp(packet: Uint8Array): Uint8Array {
  const copy = concat([packet]);
  for (const { path, value } of readXmp(copy).properties) {
    if (/^(tiff|exif):Orientation$/.test(path[0])) value[0] = '1'.charCodeAt(0);
    if (/Camera:(MotionPhoto|MicroVideo)$/.test(path[0])) value[0] = '0'.charCodeAt(0);
  }
  return copy;
}

/** One packet with the descriptions of both parts. */
export function mergeXmp({ packet, extension }: Xmp): Uint8Array {
  if (!extension) return packet;
  const at = findText(packet, ROOT_END);
  const from = findText(extension, '<rdf:Description');
  const to = findText(extension, ROOT_END);
  if (at < 0 || from < 0 || to < from) return packet;
  return concat([packet.subarray(0, at), extension.subarray(from, to), packet.subarray(at)]);
}

/** Without the wrapper and its padding, which can be many kilobytes. */
function unwrap(packet: Uint8Array): Uint8Array {
  const from = findText(packet, '<x:xmpmeta');
  const to = findText(packet, '</x:xmpmeta>');
  return from < 0 || to < from ? packet : packet.subarray(from, to + '</x:xmpmeta>'.length);
}

/** A packet of at most `room` bytes, with what does not fit as its extension. */
export function fitXmp(xmp: Xmp, room: number): FittedXmp {
  const { packet, extension } = xmp;
  const stated = readXmp(packet).properties.find(({ path }) =>
    path[0].endsWith(':HasExtendedXMP')
  )?.value;
  if (extension && stated?.length === 32 && packet.length <= room) {
    return { packet, extension: { guid: latin1(stated), data: extension } };
  }
  const merged = mergeXmp(xmp);
  const data = merged.length <= room ? merged : unwrap(merged);
  if (data.length <= room) return { packet: data };

  // Readers only match this against the segments' copies, so a checksum serves in place of MD5.
  const guid = bufferOf(concat([be32(crc32(data))]))
    .toString('hex')
    .toUpperCase()
    .repeat(4);
  const pointer =
    '<x:xmpmeta xmlns:x="adobe:ns:meta/">' +
    '<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">' +
    '<rdf:Description rdf:about="" xmlns:xmpNote="http://ns.adobe.com/xmp/note/" ' +
    `xmpNote:HasExtendedXMP="${guid}"/>${ROOT_END}</x:xmpmeta>`;
  return { packet: concat([pointer]), extension: { guid, data } };
}
