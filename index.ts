import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { createJsonArchive } from '@/archive/jsonArchive';
import { createSettingsStore } from '@/archive/settingsStore';
import { createApp } from '@/createApp';
import { claimPicked } from '@/platform/claim';
import { openPicture } from '@/platform/codec';
import { hasher, random } from '@/platform/crypto';
import { device } from '@/platform/device';
import { files, manipulatorOutput } from '@/platform/files';
import { inbox } from '@/platform/inbox';
import { createPicker } from '@/platform/picker';
import { printer } from '@/platform/printer';
import { saver } from '@/platform/saver';
import { sharer } from '@/platform/sharer';
import { createShell } from '@/platform/shell';

registerRootComponent(
  createApp({
    files,
    codec: { open: async path => openPicture(await files.uri(path), manipulatorOutput) },
    hasher,
    random,
    archive: createJsonArchive(files),
    settings: createSettingsStore(AsyncStorage, random),
    picker: createPicker(claimPicked),
    inbox,
    saver,
    sharer,
    printer,
    device,
    shell: createShell()
  })
);
