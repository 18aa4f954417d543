import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import { PermissionDeniedError } from '@/lib/errors';

export interface PickedFile {
  name: string;
  /** In bytes, when the picker reports it. */
  size?: number;
  uri: string;
  /** The value to append to a multipart request. */
  part: Blob;
}

/** Each method resolves to null when the user cancels. */
export interface FilePicker {
  pickPdf: () => Promise<PickedFile | null>;
  /** Rejects with `PermissionDeniedError` when the system refuses access to the photo library. */
  pickImage: () => Promise<PickedFile | null>;
}

interface PickedAsset {
  uri: string;
  name: string;
  mimeType?: string;
  file?: File;
}

function rethrowPickerError(error: { code?: string }): never {
  throw error.code?.includes('PERMISSION')
    ? new PermissionDeniedError(`Image picker failed with code "${error.code}"`)
    : error;
}

export function createFilePicker(createPart: (asset: PickedAsset) => Blob): FilePicker {
  return {
    async pickPdf() {
      // Some Android file providers report a PDF as application/octet-stream. The server checks the content.
      const asset = (await getDocumentAsync({ type: ['application/pdf', 'application/octet-stream'] })).assets?.[0];
      return asset ? { name: asset.name, size: asset.size, uri: asset.uri, part: createPart(asset) } : null;
    },
    async pickImage() {
      const result = await launchImageLibraryAsync({
        mediaTypes: 'images',
        quality: 0.8,
        // Makes iOS convert HEIC photos to JPEG.
        preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
      }).catch(rethrowPickerError);
      const asset = result.assets?.[0];
      if (!asset) return null;
      const name = asset.fileName ?? 'image.jpg';
      return { name, size: asset.fileSize, uri: asset.uri, part: createPart({ ...asset, name }) };
    },
  };
}

// React Native's FormData streams a file from a { uri, name, type } object, which the DOM types do not describe.
export const deviceFilePicker = createFilePicker(
  ({ uri, name, mimeType }) => ({ uri, name, type: mimeType || 'application/octet-stream' }) as unknown as Blob,
);
