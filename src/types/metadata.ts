export const TAG_GROUPS = ['location', 'camera', 'date', 'software', 'other'] as const;
export type TagGroup = (typeof TAG_GROUPS)[number];

/** One thing that a file holds besides its picture. `name` is English; `lang` translates it. */
export interface Tag {
  group: TagGroup;
  name: string;
  value: string;
}

/**
 * `found`: coordinates or place names. `blank`: GPS fields with no usable value, which is how
 * Android hands over a photo that has a position. `unreadable`: a block that could hold one did
 * not parse. Only `none` is reassuring.
 */
export const LOCATION_STATES = ['found', 'blank', 'unreadable', 'none'] as const;
export type LocationState = (typeof LOCATION_STATES)[number];

export interface Review {
  location: LocationState;
  /** In the order of `TAG_GROUPS`, and the riskiest first within each group. */
  tags: Tag[];
}

/** What an output may hold besides its picture. All but `colour` need "Strip metadata" off. */
export const KEPT_BLOCKS = ['colour', 'exif', 'xmp', 'iptc'] as const;
export type KeptBlock = (typeof KEPT_BLOCKS)[number];
