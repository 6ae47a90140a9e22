import { modelName, osName, osVersion } from 'expo-device';
import { Platform } from 'react-native';
import type { DeviceInfo } from '@/types/services';

export const device: DeviceInfo = {
  model: modelName ?? '',
  // Some Android phones give a build fingerprint, which changes with each security patch.
  osName: Platform.OS === 'android' ? 'Android' : (osName ?? ''),
  osVersion: osVersion ?? ''
};
