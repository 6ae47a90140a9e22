import type { ProblemCode } from '@/types/problem';

export type ProblemWords = Record<ProblemCode, { title: string; advice: string }>;

export const problems: ProblemWords = {
  cancelled: { title: 'Cancelled', advice: 'Nothing was saved.' },
  'empty-file': {
    title: 'This file is empty',
    advice: 'It may not have finished downloading. Get it again, or choose another photo.'
  },
  'not-a-photo': { title: 'This file is not a photo', advice: 'Choose a JPEG, PNG or HEIC image.' },
  'unsupported-format': {
    title: 'This format is not supported',
    advice: 'Choose a JPEG, PNG or HEIC image, or save this one as JPEG or PNG first.'
  },
  damaged: {
    title: 'This photo is damaged',
    advice: 'Part of the file is missing or garbled. Try another copy of it.'
  },
  'decode-failed': {
    title: 'This photo could not be opened',
    advice: 'Its picture data is damaged, or of a kind that this device cannot decode.'
  },
  'unreadable-file': {
    title: 'This file could not be read',
    advice: 'If it is kept in a cloud folder, download it first. Then choose it again.'
  },
  'file-too-large': {
    title: 'File too large',
    advice: 'The limit is 50 MB. Choose a smaller copy.'
  },
  'too-many-pixels': {
    title: 'Image too large',
    advice: 'The limit is 40 megapixels. Choose a smaller copy.'
  },
  'too-many-photos': { title: 'Too many photos', advice: 'Choose up to 100 at a time.' },
  'too-small': {
    title: 'Image too small to watermark',
    advice: 'A watermark needs 256 × 256 pixels. Switch it off, or choose a larger photo.'
  },
  'owner-missing': { title: 'Enter an owner text', advice: 'Your name or your studio’s will do.' },
  'owner-too-long': { title: 'Owner text too long', advice: 'Use 64 characters at most.' },
  'note-too-long': { title: 'Note too long', advice: 'Use 500 characters at most.' },
  'already-marked': {
    title: 'This photo already has a Stillseal watermark',
    advice: 'It will not be marked again. You can still strip its metadata and fingerprint it.'
  },
  'mark-unreadable': {
    title: 'The watermark did not hold',
    advice: 'It could not be read back from the finished file.'
  },
  leftovers: {
    title: 'This photo could not be fully cleaned',
    advice: 'The final inspection found hidden data, so the copy was deleted.'
  },
  'not-enough-storage': {
    title: 'Not enough storage',
    advice: 'Free some space on this device, then try again.'
  },
  interrupted: {
    title: 'The app closed during this job',
    advice: 'Your original is untouched. Choose it again to start over.'
  },
  'record-missing': {
    title: 'This record is not in the archive',
    advice: 'It may have been deleted.'
  },
  'record-unreadable': {
    title: 'This record could not be read',
    advice: 'Its file is damaged or comes from a newer Stillseal. It has been kept as it is.'
  },
  'image-missing': {
    title: 'The stored image is missing',
    advice: 'The record still verifies copies, but its full-size image is not on this device.'
  },
  'image-changed': {
    title: 'The stored image has changed',
    advice: 'It no longer matches the fingerprint in its record.'
  },
  'zip-not-an-archive': {
    title: 'This is not a Stillseal archive',
    advice: 'Choose the zip that “Export archive” made on your other phone.'
  },
  'zip-damaged': {
    title: 'This archive is damaged',
    advice: 'Nothing was imported. Export it again on your other phone.'
  },
  'zip-too-new': {
    title: 'This archive comes from a newer Stillseal',
    advice: 'Nothing was imported. Update the app on this phone, then try again.'
  },
  unexpected: { title: 'That did not work', advice: 'Your photos are untouched. Please try again.' }
};
