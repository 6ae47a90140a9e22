// Import this first: it replaces the native modules that the adapters share.

import { beforeEach, jest } from '@jest/globals';
import { disk } from './nativeFiles';

export const APP_GROUP = 'file:///group/Library/Caches/expo-sharing';

const mockDisk = disk;
const mockSystem = {
  shared: [] as { value: string; shareType: string }[],
  excludeFromBackup: jest.fn(),
  requestPermission: jest.fn<(writeOnly?: boolean) => Promise<unknown>>(),
  pick: jest.fn<(options: object) => Promise<unknown>>(),
  pendingPick: jest.fn<() => Promise<unknown>>(),
  print: jest.fn<(options: { html: string }) => Promise<unknown>>(),
  save: jest.fn(),
  share: jest.fn()
};
export { disk, mockSystem as system };

jest.mock('expo-file-system', () => jest.requireActual('./nativeFiles'));
jest.mock('expo-file-system/legacy', () => jest.requireActual('./nativeFiles'));
jest.mock('expo-application', () => ({ applicationId: 'app.stillseal' }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-print', () => ({ printToFileAsync: mockSystem.print }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: mockSystem.pick }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual<object>('expo-image-picker'),
  requestMediaLibraryPermissionsAsync: mockSystem.requestPermission,
  launchImageLibraryAsync: mockSystem.pick,
  getPendingResultAsync: mockSystem.pendingPick
}));
jest.mock('expo-media-library', () => ({
  requestPermissionsAsync: mockSystem.requestPermission,
  Asset: { create: mockSystem.save }
}));
jest.mock('expo-sharing', () => ({
  shareAsync: mockSystem.share,
  getSharedPayloads: () => mockSystem.shared,
  clearSharedPayloads() {
    mockSystem.shared = [];
    for (const uri of mockDisk.files.keys()) {
      if (uri.includes('/expo-sharing/')) mockDisk.files.delete(uri);
    }
  }
}));
jest.mock('../../modules/backup-exclusion', () => ({
  excludeFromBackup: mockSystem.excludeFromBackup
}));

beforeEach(() => {
  disk.reset();
  mockSystem.shared = [];
  for (const call of Object.values(mockSystem)) if (jest.isMockFunction(call)) call.mockReset();
  mockSystem.requestPermission.mockResolvedValue({ granted: true });
  mockSystem.pendingPick.mockResolvedValue(null);
});
