import type { Orientation, OutputFormat, Rect, Size } from './picture';
import type { ArchiveEntry, ImageRecord, SourceKind } from './record';
import type { Preferences, Settings } from './settings';

/**
 * The app's private folder. Paths are relative to it and use `/`. Whatever creates a file also
 * creates its folders. No write is atomic, and `move` and `copy` delete their target first.
 */
export interface Files {
  read(path: string): Promise<Uint8Array>;
  readText(path: string): Promise<string>;
  /** Gives fewer bytes at the end of the file. */
  readRange(path: string, offset: number, length: number): Promise<Uint8Array>;
  write(path: string, content: Uint8Array | string): Promise<void>;
  append(path: string, bytes: Uint8Array): Promise<void>;
  move(from: string, to: string): Promise<void>;
  copy(from: string, to: string): Promise<void>;
  /** Takes a file or a whole folder. A missing one is no error. */
  remove(path: string): Promise<void>;
  /** The names in a folder, or none if it is missing. `''` is the private folder itself. */
  list(folder: string): Promise<string[]>;
  /** Null if the file is missing. */
  size(path: string): Promise<number | null>;
  /** Null if the system does not say. */
  freeSpace(): Promise<number | null>;
  /** An address that an `Image` can show. */
  uri(path: string): Promise<string>;
  /** Empties the folders where pickers, codec, printer and share sheet leave copies. */
  sweepCaches(): Promise<void>;
}

/** Applied in the order crop, resize, turn. */
export interface Rendering {
  crop?: Rect;
  resize?: Size;
  /** What a viewer would do to a picture that had this EXIF orientation. */
  turn?: Orientation;
  format: OutputFormat;
  /** JPEG only, from 0 to 100. */
  quality?: number;
}

/** A decoded, upright picture in native memory. */
export interface Picture extends Size {
  /** A whole image file. It may hold metadata of the encoder's own, and JPEG drops alpha anyhow. */
  render(rendering: Rendering): Promise<Uint8Array>;
  release(): void;
}

export interface Codec {
  /** Goes by the file's bytes, not its name. */
  open(path: string): Promise<Picture>;
}

export interface Hasher {
  /** Lowercase hex. */
  sha256(bytes: Uint8Array): Promise<string>;
}

/** Cryptographically strong. */
export interface Random {
  hex(digits: number): string;
  uuid(): string;
}

export interface ArchiveListing {
  /** Newest first. A record that has not changed stays the same object from call to call. */
  records: readonly ImageRecord[];
  /** The names of record files that could not be read. They are kept as they are. */
  unreadable: readonly string[];
}

/** Writes take effect one at a time, in the order of the calls, wholly or not at all. */
export interface ArchiveStore {
  /** Cheap after the first call, and the same object until the archive changes. */
  list(): Promise<ArchiveListing>;
  get(id: string): Promise<ArchiveEntry | null>;
  put(entry: ArchiveEntry): Promise<void>;
  /** Reads, changes and writes as one step, so that two quick changes both last. */
  update(id: string, change: (entry: ArchiveEntry) => ArchiveEntry): Promise<ArchiveEntry>;
  /** Takes the record's image, thumbnail and copies made for sharing too. */
  delete(id: string): Promise<void>;
  deleteAll(): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface SettingsStore {
  /** Makes the install salt on first launch. */
  load(): Promise<Settings>;
  change(preferences: Partial<Preferences>): Promise<Settings>;
  /** Back to the defaults, with a new install salt. */
  reset(): Promise<Settings>;
}

/** A file that the user chose or shared, still outside the private folder. */
export interface PickedFile {
  name: string;
  source: SourceKind;
  /** Brings it to `path`. A picker's own copy is moved; the user's original is never touched. */
  claim(path: string): Promise<void>;
}

/** Each call gives nothing when the user backs out. */
export interface Picker {
  fromLibrary(limit: number): Promise<PickedFile[] | 'denied'>;
  /** The system's file picker knows one or many, so it can give more than `limit`. */
  fromFiles(limit: number): Promise<PickedFile[]>;
  zip(): Promise<PickedFile | null>;
}

/** Files that arrive unasked: shared from another app, or picked before Android ended the app. */
export interface Inbox {
  /** Gives each waiting file once. */
  take(): Promise<PickedFile[]>;
  /** Calls back when files may be waiting. Returns the way to stop. */
  watch(onArrival: () => void): () => void;
}

export interface PhotoSaver {
  save(path: string): Promise<'granted' | 'denied'>;
}

export interface Sharer {
  /** Offers the file under the last part of its path. Resolves on cancel too. */
  share(path: string, mimeType: string): Promise<void>;
}

export interface Printer {
  /** Writes the page to `path` as an A4 PDF. */
  print(html: string, path: string): Promise<void>;
}

/** A4 and its margin, in points. iOS takes the margin from the printer, Android from the page. */
export const PAPER = { width: 595, height: 842, margin: 48 } as const;

/** A field that the system withholds is empty. */
export interface DeviceInfo {
  model: string;
  osName: string;
  osVersion: string;
}

/** Small things that the screens ask of the system. */
export interface Shell {
  appVersion: string;
  /** Language codes such as `fr`, the preferred first. */
  languages(): string[];
  copyText(text: string): Promise<void>;
  tapLightly(): void;
  /** Keeps the screen on until the returned function is called. */
  stayAwake(): () => void;
  openSystemSettings(): Promise<void>;
  /** Takes the splash screen away. */
  reveal(): void;
}

/** What the photo jobs need. */
export interface JobServices {
  files: Files;
  codec: Codec;
  hasher: Hasher;
  random: Random;
  archive: ArchiveStore;
}

/** All that an entry hands to `createApp`. */
export interface Services extends JobServices {
  settings: SettingsStore;
  picker: Picker;
  inbox: Inbox;
  saver: PhotoSaver;
  sharer: Sharer;
  printer: Printer;
  device: DeviceInfo;
  shell: Shell;
}
