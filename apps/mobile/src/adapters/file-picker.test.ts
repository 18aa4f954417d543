import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { PermissionDeniedError } from '@/lib/errors';
import { deviceFilePicker } from './file-picker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: {},
}));

it('gives a PDF without a type the part that React Native uploads', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///cache/1.pdf', name: 'प्रिया.pdf', size: 900 }] });

  expect(await deviceFilePicker.pickPdf()).toMatchObject({
    size: 900,
    part: { uri: 'file:///cache/1.pdf', name: 'प्रिया.pdf', type: 'application/octet-stream' },
  });
});

it('returns null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceFilePicker.pickPdf()).toBeNull();
});

it('reports a refused photo library as a denied permission', async () => {
  launchImageLibraryAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  await expect(deviceFilePicker.pickImage()).rejects.toBeInstanceOf(PermissionDeniedError);
});
