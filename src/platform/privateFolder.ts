import { Directory, File, Paths } from 'expo-file-system';
import { excludeFromBackup } from '../../modules/backup-exclusion';

const NAME = 'stillseal';

// iOS moves the app's container at every update, so an absolute path is never kept.

export const fileAt = (path: string): File => new File(Paths.document, NAME, path);

export const folderAt = (path: string): Directory => new Directory(Paths.document, NAME, path);

let excluded = false;

/** The file at `path`, with its folders made and already left out of backups. */
export function targetAt(path: string): File {
  const file = fileAt(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  if (!excluded) excludeFromBackup(folderAt('').uri);
  excluded = true;
  return file;
}

export const entriesOf = (folder: Directory): (Directory | File)[] =>
  folder.exists ? folder.list() : [];
