import { LIMITS, PHOTO_TOO_LARGE } from '@barbershop/core/limits';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerAsset,
} from 'expo-image-picker';

export interface PickedPhoto {
  uri: string;
  base64: string;
}

type Pick = PickedPhoto | { problem: string } | null;

const ACCEPTED_TYPES = ['image/jpeg', 'image/png'];
const NOT_A_PHOTO = { problem: 'Choose a JPEG or PNG photo' };

async function shrink({ uri, width, height }: ImagePickerAsset): Promise<Pick> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LIMITS.photoEdgePx) {
    context.resize({
      [width > height ? 'width' : 'height']: LIMITS.photoEdgePx,
    });
  }
  const image = await context.renderAsync();
  const saved = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: 0.85,
    base64: true,
  });
  return saved.base64 ? { uri: saved.uri, base64: saved.base64 } : NOT_A_PHOTO;
}

/** Null when the picker is closed without a choice. */
export async function pickPhoto(): Promise<Pick> {
  const picked = await launchImageLibraryAsync({
    mediaTypes: 'images',
    // Has iOS hand over its HEIC photos as JPEG.
    preferredAssetRepresentationMode:
      UIImagePickerPreferredAssetRepresentationMode.Compatible,
  }).catch(() => null);
  if (!picked) {
    return {
      problem:
        'That photo could not be opened. Allow photo access in your settings, and choose a JPEG or PNG',
    };
  }
  const asset = picked.assets?.[0];
  if (!asset) return null;
  if (asset.mimeType && !ACCEPTED_TYPES.includes(asset.mimeType))
    return NOT_A_PHOTO;
  if ((asset.fileSize ?? 0) > LIMITS.photoBytes)
    return { problem: PHOTO_TOO_LARGE };
  return shrink(asset).catch(() => NOT_A_PHOTO);
}
