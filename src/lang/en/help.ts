export const help = {
  about: {
    screen: 'About',
    version: (version: string) => `Version ${version}`,
    offline: 'Fully offline',
    offlineStatement:
      'Stillseal does all its work on this device and never uses the network. It has no account, cloud storage, advertising or tracking.',
    disclaimer: 'Disclaimer'
  },
  licences: {
    screen: 'Open-source licences',
    intro: 'Stillseal is built on these projects, with thanks to their authors.'
  },
  faq: {
    screen: 'Questions and answers',
    topics: {
      removes: {
        title: 'What does cleaning remove?',
        text: 'Everything but the picture and its colours: the location, camera, dates, names, thumbnails, motion video and any other hidden block. The copy also gets a neutral file name.'
      },
      original: {
        title: 'Is my original changed?',
        text: 'No. Stillseal makes a new file, and your original keeps all its metadata. Be sure to share the copy.'
      },
      visible: {
        title: 'Can a clean photo still give me away?',
        text: 'Yes, by what it shows: a street sign, a face, a view from a window. A specialist may also link photos to one camera by its sensor’s noise. To stay anonymous, use Clean and not Protect, since a watermark links a photo to you.'
      },
      survives: {
        title: 'What does the watermark survive?',
        text: 'Usually messengers, JPEG compression, resizing, cropping, quarter turns and screenshots. Very small crops, tilting, heavy filters or a determined person can erase it.'
      },
      means: {
        title: 'What does a match mean?',
        text: 'An exact match means that the file equals the one in your archive. A watermark means that the image carries the same mark as your record. A mark can be copied, so it does not settle who took a photo.'
      },
      modified: {
        title: 'Why is a photo that I only sent “modified”?',
        text: 'Most messengers shrink and re-save photos, which changes the fingerprint. Send it as a file or document to keep it exact.'
      },
      lost: {
        title: 'What if I lose or change my phone?',
        text: 'The archive is in no cloud backup, and goes when the app is deleted. Export it from Settings and keep the zip somewhere safe.'
      }
    }
  },
  privacy: {
    screen: 'Privacy',
    topics: {
      collects: {
        title: 'Stillseal collects nothing',
        text: 'It has no account, analytics or advertising, and it never uses the network. A file leaves the app only when you save or share it.'
      },
      keeps: {
        title: 'What stays on this device',
        text: 'Your settings and your archive: each finished image with its thumbnail, original file name, fingerprints, owner text, note and history, and the metadata that was removed, locations included. None of it goes to a cloud backup.'
      },
      exports: {
        title: 'What exports hold',
        text: 'No report or archive zip holds the values of removed metadata. A report holds the file name, the note or the device binding code only if you switch that on.'
      },
      code: {
        title: 'The device binding code',
        text: 'It is computed here from the device model, the system version, a random secret and the image’s fingerprint. It differs for every image, so it cannot be used to follow you.'
      },
      permissions: {
        title: 'Permissions',
        text: 'Stillseal asks for your photo library when you choose from it, and for permission to add photos when you save. It reads only the photos that you choose.'
      },
      deleting: {
        title: 'Deleting',
        text: 'Deleting a record removes its image and all that was kept about it. “Delete all data” in Settings removes everything.'
      }
    }
  }
};
