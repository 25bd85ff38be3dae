import { randomUUID } from 'expo-crypto';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { LocalFile, PhotoPicker, PickedPhoto } from './types';

const MAX_LONG_EDGE = 2048;
const JPEG_QUALITY = 0.8;

/** Decoding applies the EXIF orientation, which the picker's own `width` and `height` may not reflect. */
async function renderUprightImage(uri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const image = await context.renderAsync();
    const { width, height } = image;
    if (Math.max(width, height) <= MAX_LONG_EDGE) {
      return image;
    }
    const resizedImage = await context
      .resize(width >= height ? { width: MAX_LONG_EDGE } : { height: MAX_LONG_EDGE })
      .renderAsync();
    image.release();
    return resizedImage;
  } finally {
    context.release();
  }
}

/** Encoding from pixels drops all metadata, including the location. Resolves to the URI of the JPEG file. */
async function convertToJpeg(uri: string): Promise<string> {
  const image = await renderUprightImage(uri);
  try {
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    image.release();
  }
}

export function createPhotoPicker(getFileSize: (uri: string) => Promise<number>): PhotoPicker {
  async function convertAsset(asset: ImagePicker.ImagePickerAsset): Promise<LocalFile> {
    const uri = await convertToJpeg(asset.uri);
    return { uri, name: `${randomUUID()}.jpg`, mimeType: 'image/jpeg', sizeBytes: await getFileSize(uri) };
  }

  // One at a time: a decoded camera photo takes 50 MB or more.
  async function convertAssets(assets: ImagePicker.ImagePickerAsset[] | null): Promise<PickedPhoto[]> {
    const photos: PickedPhoto[] = [];
    for (const asset of assets ?? []) {
      photos.push(await convertAsset(asset).catch(() => null));
    }
    return photos;
  }

  return {
    async takePhoto() {
      const { granted } = await ImagePicker.requestCameraPermissionsAsync();
      if (!granted) {
        return { status: 'denied' };
      }
      try {
        const { assets } = await ImagePicker.launchCameraAsync({ mediaTypes: ['images'] });
        return { status: 'granted', photos: await convertAssets(assets) };
      } catch (error) {
        // Before Android 10, launchCameraAsync also asks for the storage permission.
        if (error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS') {
          return { status: 'denied' };
        }
        throw error;
      }
    },

    async pickPhotos(maxCount) {
      const { assets } = await ImagePicker.launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
        orderedSelection: true,
      });
      // Android's fallback document picker ignores selectionLimit.
      return convertAssets(assets?.slice(0, maxCount) ?? null);
    },

    async getPendingPhotos() {
      const result = await ImagePicker.getPendingResultAsync();
      return result !== null && 'assets' in result ? convertAssets(result.assets) : [];
    },
  };
}
