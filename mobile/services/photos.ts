import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import type { ImagePickerAsset } from 'expo-image-picker';
import { t } from 'i18next';
import { deleteFile, type PickedFile } from './files';
import { showToast } from './toast';

const LONGEST_SIDE = 2000;
const MAY_BE_TRANSPARENT = /^image\/(png|webp|gif|avif|svg)/;

/** The server reads no HEIC, and keeps no more pixels than these. */
async function forUpload({ uri, width, height, mimeType }: ImagePickerAsset, longestSide: number): Promise<PickedFile> {
  const picture = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > longestSide) picture.resize({ [width > height ? 'width' : 'height']: longestSide });
  // As a JPEG, whatever is transparent would turn black. The server puts it on white.
  const format = MAY_BE_TRANSPARENT.test(mimeType ?? '') ? SaveFormat.PNG : SaveFormat.JPEG;
  const saved = await (await picture.renderAsync()).saveAsync({ format, compress: 0.85 });
  return { uri: saved.uri, name: `photo.${format}`, mimeType: `image/${format}` };
}

/** A photo ready to upload, or null when there is none. The user has then backed out, or been told why. */
export async function pickPhoto(source: 'camera' | 'library', longestSide = LONGEST_SIDE): Promise<PickedFile | null> {
  try {
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
      showToast({ title: t('application.cameraDenied'), tone: 'error' });
      return null;
    }
    const asset = (await (source === 'camera' ? launchCameraAsync() : launchImageLibraryAsync())).assets?.[0];
    if (!asset) return null;
    // The camera's own file is a second copy, with its metadata.
    return await forUpload(asset, longestSide).finally(() => source === 'camera' && deleteFile(asset.uri));
  } catch {
    showToast({ title: t('problems.picture_unreadable'), tone: 'error' });
    return null;
  }
}
