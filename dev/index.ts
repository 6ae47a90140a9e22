import './browser/page';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createJsonArchive } from '@/archive/jsonArchive';
import { createSettingsStore } from '@/archive/settingsStore';
import { createApp } from '@/createApp';
import { hasher, random } from '@/platform/crypto';
import { createShell } from '@/platform/shell';
import type { Services } from '@/types/services';
import { codec } from './browser/codec';
import { device, openDeviceSettings } from './browser/device';
import { saver, sharer } from './browser/downloads';
import { files } from './browser/files';
import { heicDecoderLoaded } from './browser/heicDecoder';
import { becomeOnlyTab } from './browser/onlyTab';
import { createBrowserPicker, createDropInbox } from './browser/picks';
import { printer } from './browser/printer';

const services: Services = {
  files,
  codec,
  hasher,
  random,
  archive: createJsonArchive(files),
  settings: createSettingsStore(AsyncStorage, random),
  picker: createBrowserPicker(),
  inbox: createDropInbox(),
  saver,
  sharer,
  printer,
  device,
  shell: {
    ...createShell(),
    appVersion: Constants.expoConfig?.version ?? '',
    openSystemSettings: openDeviceSettings
  }
};

void Promise.all([becomeOnlyTab(), Promise.allSettled([heicDecoderLoaded])]).then(() => {
  // For the browser's console and the end-to-end tests.
  Object.assign(window, { stillseal: services });
  registerRootComponent(createApp(services));
});
