// The second byte of each marker (ITU-T T.81, table B.1), and what application segments start with.

export const SOF_PROGRESSIVE = 0xc2;
export const DHT = 0xc4;
export const DAC = 0xcc;
export const RST = 0xd0;
export const SOI = 0xd8;
export const EOI = 0xd9;
export const SOS = 0xda;
export const DQT = 0xdb;
export const DRI = 0xdd;
export const APP = 0xe0;
export const COM = 0xfe;

export const JPEG_SIGNATURE = '\xff\xd8\xff';
export const JFIF_HEADER = 'JFIF\0';
export const EXIF_HEADER = 'Exif\0';
export const XMP_HEADER = 'http://ns.adobe.com/xap/1.0/\0';
export const EXTENDED_XMP_HEADER = 'http://ns.adobe.com/xmp/extension/\0';
export const PROFILE_HEADER = 'ICC_PROFILE\0';
export const ADOBE_HEADER = 'Adobe';

export const isFrame = (marker: number): boolean =>
  marker >> 4 === 0xc && marker !== DHT && marker !== 0xc8 && marker !== DAC;

export const isApplication = (marker: number): boolean => marker >> 4 === APP >> 4;
