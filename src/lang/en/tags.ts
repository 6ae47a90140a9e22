import type { TagGroup } from '@/types/metadata';

/** The riskiest first in each group. Records store these names, so a name never changes. */
export const TAG_NAMES = {
  location: [
    'Taken at',
    'Destination',
    'Place',
    'City',
    'Region',
    'Country',
    'Empty GPS fields',
    'Mobile network’s country code',
    'Altitude',
    'Height above take-off',
    'Camera direction',
    'Direction of travel',
    'Speed',
    'Position accuracy',
    'Positioned by'
  ],
  camera: [
    'Camera owner',
    'Serial number',
    'Lens serial number',
    'Camera label',
    'Camera maker',
    'Camera model',
    'Lens',
    'Lens maker',
    'Shot number',
    'Maker’s private notes',
    'Exposure',
    'Aperture',
    'ISO',
    'Focal length',
    'Focal length, full frame',
    'Digital zoom',
    'Distance to subject',
    'Exposure correction',
    'Flash',
    'Shooting mode',
    'Exposure mode',
    'Scene mode',
    'Light metering',
    'White balance',
    'Contrast',
    'Saturation',
    'Sharpness',
    'Other camera settings'
  ],
  date: [
    'Taken on',
    'Time zone',
    'GPS time (UTC)',
    'Created on',
    'Video made on (UTC)',
    'Changed on'
  ],
  software: [
    'Generator prompt',
    'Generator workflow',
    'Original file name',
    'Device or computer',
    'Content Credentials (C2PA)',
    'Software',
    'Firmware',
    'Editing history',
    'Source files',
    'Details in the credentials',
    'Editing settings',
    'Photoshop data',
    'Colour profile',
    'Colour profile’s origin'
  ],
  other: [
    'People named',
    'Author',
    'Contact details',
    'Motion video',
    'Sound in the video',
    'Sound recording',
    'Extra picture',
    'Embedded preview',
    'Embedded thumbnail',
    'Copyright',
    'Credit',
    'Title',
    'Description',
    'Comment',
    'Keywords',
    'Instructions',
    'Unique ID',
    'Face positions',
    'Depth map',
    'Subject mask',
    'HDR gain map',
    'Animation',
    'Hidden text',
    'Data after the picture',
    'Unreadable data',
    'Unknown data',
    'Rating',
    'Orientation',
    'Format details',
    'Display hints',
    'Empty block',
    'Other field',
    'Tags not listed'
  ]
} as const satisfies Record<TagGroup, readonly string[]>;

export type TagName = (typeof TAG_NAMES)[TagGroup][number];

/** Our own words among the values. */
export type TagChoice =
  | 'No usable position'
  | 'Recorded'
  | 'Fired'
  | 'Not fired'
  | 'Automatic'
  | 'Manual'
  | 'Bracketed'
  | 'Program'
  | 'Aperture priority'
  | 'Shutter priority'
  | 'Creative'
  | 'Action'
  | 'Portrait'
  | 'Landscape'
  | 'Night'
  | 'Standard'
  | 'Unknown'
  | 'Average'
  | 'Centre-weighted'
  | 'Spot'
  | 'Multi-spot'
  | 'Multi-zone'
  | 'Partial'
  | 'Normal'
  | 'Low'
  | 'High'
  | 'Upright'
  | 'Mirrored'
  | 'Upside down'
  | 'Upside down and mirrored'
  | 'Turned right'
  | 'Turned left'
  | 'Mirrored and turned right'
  | 'Mirrored and turned left';

/** Tags are stored in English, so only other languages need these. */
export interface TagWords {
  names: Record<TagName, string>;
  choices: Record<TagChoice, string>;
  decimalMark: string;
  west: string;
  /** The singular, which takes an s. */
  field: string;
}
