export const count = (amount: number, noun: string): string =>
  `${amount.toLocaleString('en')} ${noun}${amount === 1 ? '' : 's'}`;

/** The words from choosing a photo to its result. */
export const jobs = {
  kinds: {
    clean: { title: 'Clean metadata', hint: 'Remove the location and other hidden details' },
    protect: { title: 'Protect', hint: 'Add an invisible watermark and keep a record' },
    verify: { title: 'Verify', hint: 'Check a copy against your archive' }
  },
  importing: {
    library: 'Photo library',
    files: 'Files',
    one: 'Choose a JPEG, PNG or HEIC image.',
    many: (limit: number) => `Choose up to ${limit} photos. Your originals are never changed.`,
    reading: 'Reading…',
    denied: 'Stillseal cannot open your photo library',
    deniedAdvice: 'Choose the photo from Files instead, or allow access in Settings.',
    nothing: 'No photo chosen',
    nothingAdvice: 'Choose a photo to start. Finished work is in your archive.',
    choose: 'Choose a photo',
    sharedScreen: 'Shared with Stillseal',
    shared: (amount: number) => `${count(amount, 'photo')} received`,
    sharedQuestion: 'What would you like to do?'
  },
  progress: {
    label: 'Progress',
    stopping: 'Stopping…',
    starting: 'Starting…',
    photoOf: (position: number, total: number) => `Photo ${position} of ${total}`,
    stages: {
      decode: 'Opening the photo…',
      strip: 'Removing metadata…',
      watermark: 'Adding the watermark…',
      encode: 'Writing the new file…',
      hash: 'Taking the fingerprint…',
      search: 'Looking for a watermark…',
      compare: 'Comparing with the record…',
      pack: 'Packing the archive…',
      check: 'Checking the archive…',
      merge: 'Adding the records…'
    }
  },
  review: {
    screen: 'Metadata review',
    location: {
      found: {
        badge: 'Holds a location',
        advice: 'Anyone who gets this file can see where it was taken. Cleaning removes that.'
      },
      blank: {
        badge: 'Location fields are blank',
        advice:
          'Your phone may have blanked them in this copy, so the original may still hold a position. Share the clean copy.'
      },
      unreadable: {
        badge: 'May hold a location',
        advice:
          'A part of this file that can hold a location could not be read. Cleaning removes it.'
      },
      none: { badge: 'No location found', advice: 'This file holds no coordinates or place names.' }
    },
    noTags: 'No metadata found',
    noTagsAdvice: 'You can still make a fingerprinted copy with a neutral file name.',
    marked: 'This photo carries a Stillseal watermark',
    markedMany: (amount: number) => `Stillseal watermark in ${count(amount, 'photo')}`,
    markedBadge: 'Carries a watermark',
    markedAdvice: 'Cleaning does not remove it, and it links the photo to its owner text.',
    options: 'Options',
    keepOrientation: 'Keep orientation',
    keepOrientationHint: 'Turns the pixels so that the photo stays upright.',
    lossless: 'Keep original quality',
    losslessHint: 'Leaves the pixels exactly as they are. The file does not grow.',
    losslessSome: (amount: number, total: number) =>
      `Applies to ${amount} of ${total}: the JPEGs that need no turning.`,
    losslessNone: 'Only for a JPEG that needs no turning.',
    clean: (amount: number) => (amount === 1 ? 'Clean' : `Clean ${amount} photos`)
  },
  protect: {
    screen: 'Protect options',
    owner: 'Owner text',
    ownerHint:
      'The watermark links the photo to this text. Anyone who guesses the text can confirm it.',
    steps: 'Steps',
    strip: 'Strip metadata',
    stripHint: 'Removes the location, camera and dates.',
    keeps: 'The metadata will stay in the file',
    keepsLocation: 'The location will stay in the file',
    keepsAdvice:
      'This keeps any location, the camera and its serial number, dates, names, captions and the embedded thumbnail.',
    watermark: 'Embed watermark',
    watermarkHint: 'Invisible, and made to outlast messengers, crops and screenshots.',
    fingerprint: 'Fingerprint',
    fingerprintHint: 'SHA-256, always on.',
    format: 'Output format',
    formats: { png: 'PNG lossless', jpeg: 'JPEG quality 95' },
    pngHint: 'Recommended. Keeps the watermark at full strength.',
    jpegWarning: 'JPEG weakens the watermark',
    jpegAdvice: 'The file is smaller, but keeps only one of the watermark’s two layers.',
    note: 'Note (optional)',
    run: (amount: number) => (amount === 1 ? 'Run' : `Run on ${amount} photos`)
  },
  batch: {
    photos: 'Photos',
    located: (amount: number, total: number) =>
      `${amount} of ${total} ${amount === 1 ? 'holds' : 'hold'} a location`,
    unsure: (amount: number) => `${amount} may hold one`,
    refused: (amount: number) => `${count(amount, 'file')} left out`,
    screen: 'Results',
    finished: {
      clean: (amount: number, total: number) => `${amount} of ${total} cleaned`,
      protect: (amount: number, total: number) => `${amount} of ${total} protected`,
      verify: (amount: number, total: number) => `${amount} of ${total} checked`
    },
    unfinished: (amount: number) => `${amount} not done`,
    saveAll: 'Save all',
    saved: (amount: number) => `${count(amount, 'photo')} saved to Photos`
  },
  result: {
    screen: 'Result',
    cleaned: 'Your clean copy is ready',
    protected: 'Your photo is protected',
    recorded: 'Your photo is fingerprinted',
    unmarked: 'This copy has no watermark',
    unmarkedAdvice: 'It could not be read back from the JPEG. Protect the original again as PNG.',
    inspection: 'Final inspection',
    nothingLeft: 'No metadata left',
    pictureOnly: 'The finished file was read again. It holds only the picture.',
    pictureAndColour:
      'The finished file was read again. It holds only the picture and its colours.',
    kept: 'Metadata kept, as you chose',
    keptLocation: 'This file still holds its location',
    keptBlocks: (blocks: string) =>
      `The finished file was read again. It holds the original’s ${blocks} details.`,
    stepsDone: 'Steps done',
    openRecord: 'Open record',
    share: 'Share',
    save: 'Save to Photos',
    saved: 'Saved to Photos',
    denied: 'Stillseal is not allowed to save to Photos',
    deniedAdvice: 'Allow it in Settings. The file stays in your archive.'
  },
  verify: {
    checking: 'Checking the photo',
    resultScreen: 'Verify result',
    exact: {
      badge: 'Unchanged',
      meaning: 'This file is the same, byte for byte, as the one in your archive.'
    },
    watermark_modified: {
      badge: 'Matches a record',
      meaning: 'Its watermark belongs to one of your records, but it is no longer the same file.'
    },
    watermark_match: {
      badge: 'No record here',
      meaning: 'This image carries a Stillseal watermark, but its record is not in this archive.'
    },
    none: {
      badge: 'No match',
      meaning:
        'No watermark could be read, and no finished file in your archive has this fingerprint.'
    },
    noneAdvice: 'If the photo is a small part of a screenshot, crop to it and try again.',
    another: 'Verify another',
    enlarge: (picture: string) => `${picture}, enlarge`,
    originalBadge: 'Your original',
    original: 'This is the original of one of your records',
    originalAdvice: 'It is the file as it was before Stillseal, with any metadata that it had.',
    ownerKnown: 'Owner text that matches the watermark',
    ownerUnknown: 'Its owner text matches none in your archive.',
    how: 'How it was found',
    byFingerprint: 'Its SHA-256 fingerprint equals the record’s.',
    by: {
      fine: 'The watermark’s fine layer was read. It survives only where the pixels are exactly as Stillseal wrote them.',
      sturdy:
        'The watermark’s sturdy layer was read: a faint pattern of brightness that outlasts compression, resizing and screenshots.'
    },
    record: 'Matched record',
    stored: 'In your archive',
    checked: 'Checked file',
    changed: 'What changed',
    edits: {
      resized: 'Resized',
      cropped: 'Cropped',
      framed: 'Placed in a larger picture',
      turned: 'Turned',
      mirrored: 'Mirrored',
      toned: 'Colours or brightness changed',
      resaved: 'Re-saved'
    },
    areas: (amount: number) =>
      amount === 1
        ? '1 area differs, and is outlined.'
        : `${amount} areas differ, and are outlined.`,
    noAreas: 'No area looks different. Very small edits can go unseen.',
    notLinedUp:
      'The two pictures could not be lined up, so nothing is outlined. Compare them by eye.',
    unsaved: 'This check was not added to the record'
  }
};
