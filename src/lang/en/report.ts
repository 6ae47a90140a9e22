import type { KeptBlock, LocationState, TagGroup } from '@/types/metadata';
import type { Outcome, StepName } from '@/types/record';

export type CheckKind = Outcome | 'intact' | 'changed' | 'missing';

export const report = {
  title: 'Verification report',
  disclaimer:
    'Stillseal is not a legal certification service, and its reports may not be accepted by courts, platforms or organisations. Results depend on image quality, file condition, compression and later edits.',
  steps: {
    decode: 'Read the photo',
    strip: 'Remove metadata',
    watermark: 'Embed the watermark',
    encode: 'Write the new file',
    hash: 'Take the fingerprint'
  } satisfies Record<StepName, string>,
  checks: {
    exact: 'Exact match',
    watermark_match: 'Watermark found',
    watermark_modified: 'Watermark found, file modified',
    none: 'Nothing found',
    intact: 'Stored copy unchanged',
    changed: 'Stored copy has changed',
    missing: 'Stored copy is missing'
  } satisfies Record<CheckKind, string>,
  badges: {
    fingerprinted: 'Fingerprinted',
    watermarked: 'Watermarked',
    cleaned: 'Metadata removed',
    unfinished: 'Not finished'
  },
  sections: {
    fingerprint: 'SHA-256 fingerprint',
    image: 'Image information',
    watermark: 'Invisible watermark',
    metadata: 'Metadata',
    steps: 'Processing steps',
    checks: 'Verification history',
    deviceCode: 'Device binding code',
    about: 'About this report'
  },
  labels: {
    exported: 'Exported',
    owner: 'Owner',
    processed: 'Processed',
    record: 'Record',
    name: 'Original file name',
    note: 'Note',
    dimensions: 'Dimensions',
    file: 'Finished file',
    originalFormat: 'Original format',
    originalSha256: 'SHA-256 of the original, as received',
    watermarkId: 'Watermark ID',
    payload: 'Payload',
    removed: 'Items removed',
    kept: 'Still in the file',
    location: 'Location data',
    when: 'Date and time',
    step: 'Step',
    result: 'Result',
    checked: 'Result, and SHA-256 of the checked file'
  },
  groups: {
    location: 'Location',
    camera: 'Camera',
    date: 'Date',
    software: 'Software',
    other: 'Other'
  } satisfies Record<TagGroup, string>,
  kept: {
    colour: 'Colour definition',
    exif: 'EXIF',
    xmp: 'XMP',
    iptc: 'IPTC'
  } satisfies Record<KeptBlock, string>,
  location: {
    found: 'Present',
    blank: 'Empty GPS fields',
    unreadable: 'Could not be checked',
    none: 'None'
  } satisfies Record<LocationState, string>,
  pixels: 'pixels',
  none: 'None',
  pictureOnly: 'The picture only',
  done: 'Done',
  failed: 'Failed',
  thumbnail: 'Thumbnail of the photo',
  noThumbnail: 'No thumbnail',
  noWatermark: 'This record has no watermark.',
  noChecks: 'No file has been checked against this record yet.',
  fingerprintMeaning:
    'A file with this fingerprint is the finished file, byte for byte. Any SHA-256 tool can check it.',
  watermarkMeaning:
    'The mark was read back from the finished file. It links the picture to the owner text, but a mark can be copied, so it does not show who took the photo.',
  deviceCodeMeaning:
    'Computed on the device that exported this report, from its model, its system, a private random value and the fingerprint. It differs for every file.',
  madeOffline: 'Made with Stillseal, offline. Times come from the device’s own clock.'
};

export type ReportWords = typeof report;
