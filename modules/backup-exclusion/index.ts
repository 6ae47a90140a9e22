import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

interface BackupExclusion {
  exclude(folderUri: string): void;
}

/** Keeps a folder out of iCloud and computer backups. On Android the manifest does that. */
export function excludeFromBackup(folderUri: string): void {
  if (Platform.OS !== 'ios') return;
  requireNativeModule<BackupExclusion>('BackupExclusion').exclude(folderUri);
}
