import { Asset, requestPermissionsAsync } from 'expo-media-library';
import type { PhotoSaver } from '@/types/services';
import { fileAt } from './privateFolder';

const WRITE_ONLY = true;

export const saver: PhotoSaver = {
  async save(path) {
    const { granted } = await requestPermissionsAsync(WRITE_ONLY);
    if (!granted) return 'denied';
    // This hands over the file itself. The legacy call re-encodes on iOS, which changes the hash.
    await Asset.create(fileAt(path).uri);
    return 'granted';
  }
};
