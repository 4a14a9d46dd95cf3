import { worded } from '@barbershop/core/language/phrase';
import { LIMITS, PHOTO_TOO_LARGE } from '@barbershop/core/limits';
import { t } from '@lingui/core/macro';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerAsset,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

export interface PickedPhoto {
  uri: string;
  base64: string;
}

type Pick = PickedPhoto | { problem: string } | null;

const ACCEPTED_TYPES = ['image/jpeg', 'image/png'];
function notAPhoto(): Pick {
  return { problem: t`Choose a JPEG or PNG photo` };
}

async function shrink({
  uri,
  width,
  height,
  mimeType,
}: ImagePickerAsset): Promise<Pick> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LIMITS.photoEdgePx) {
    context.resize({
      [width > height ? 'width' : 'height']: LIMITS.photoEdgePx,
    });
  }
  const image = await context.renderAsync();
  const saved = await image.saveAsync({
    // A JPEG would turn what is transparent black.
    format: mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG,
    compress: 0.85,
    base64: true,
  });
  if ((saved.base64?.length ?? 0) * 0.75 > LIMITS.photoBytes)
    return { problem: worded(PHOTO_TOO_LARGE) };
  return saved.base64 ? { uri: saved.uri, base64: saved.base64 } : notAPhoto();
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
      problem: t`That photo could not be opened. Allow photo access in your settings, and choose a JPEG or PNG`,
    };
  }
  const asset = picked.assets?.[0];
  if (!asset) return null;
  if (asset.mimeType && !ACCEPTED_TYPES.includes(asset.mimeType))
    return notAPhoto();

  return shrink(asset).catch(() => notAPhoto());
}
