import { getDocumentAsync } from 'expo-document-picker';
import {
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode
} from 'expo-image-picker';
import type { ImagePickerResult } from 'expo-image-picker';
import { toProblem } from '@/types/problem';
import type { PickedFile, Picker } from '@/types/services';

/** Makes the `claim` for what a picker gave. Only a browser's pickers give a `file`. */
export type Claimer = (asset: { uri: string; file?: Blob }) => PickedFile['claim'];

const PHOTO_TYPES = ['image/jpeg', 'image/png', 'image/heic', 'image/heif'];
/** A zip that came through a messenger or from Windows often has one of the last two. */
const ZIP_TYPES = ['application/zip', 'application/x-zip-compressed', 'application/octet-stream'];

function unreadable(error: unknown): never {
  throw toProblem(error, 'unreadable-file');
}

export function libraryPicks({ assets }: ImagePickerResult, claimer: Claimer): PickedFile[] {
  return (assets ?? []).map(asset => ({
    name: asset.fileName ?? asset.uri.slice(asset.uri.lastIndexOf('/') + 1),
    source: 'library',
    claim: claimer(asset)
  }));
}

export function createPicker(claimer: Claimer): Picker {
  async function pickDocuments(type: string[], multiple: boolean): Promise<PickedFile[]> {
    const { assets } = await getDocumentAsync({
      type,
      multiple,
      // iOS has made a copy already and would leave that one behind. Android would copy on its
      // main thread, which a large zip would freeze.
      copyToCacheDirectory: false,
      base64: false
    }).catch(unreadable);
    return (assets ?? []).map(asset => ({
      name: asset.name,
      source: 'files',
      claim: claimer(asset)
    }));
  }

  return {
    async fromLibrary(limit) {
      const { granted } = await requestMediaLibraryPermissionsAsync();
      if (!granted) return 'denied';
      const result = await launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: limit > 1,
        selectionLimit: limit,
        // With any other value for one of these three, the picker re-encodes the photo.
        quality: 1,
        allowsEditing: false,
        preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current
      }).catch(unreadable);
      return libraryPicks(result, claimer);
    },
    fromFiles: limit => pickDocuments(PHOTO_TYPES, limit > 1),
    zip: async () => (await pickDocuments(ZIP_TYPES, false))[0] ?? null
  };
}
