import { shareAsync } from 'expo-sharing';
import type { Sharer } from '@/types/services';
import { fileAt } from './privateFolder';

export const sharer: Sharer = {
  share: (path, mimeType) => shareAsync(fileAt(path).uri, { mimeType })
};
