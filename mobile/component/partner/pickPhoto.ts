import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { t } from 'i18next';
import type { PickedFile } from '@/services/files';
import { showToast } from '@/services/toast';

const WIDEST = 1400;

/** A JPEG small enough to send quickly, whatever the phone stores. Undefined if none was chosen. */
export async function pickPhoto(): Promise<PickedFile | undefined> {
  try {
    const chosen = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
    if (!chosen) return undefined;
    const image = await ImageManipulator.manipulate(chosen.uri)
      .resize({ width: Math.min(chosen.width, WIDEST) })
      .renderAsync();
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
    return { uri, name: 'photo.jpg', mimeType: 'image/jpeg' };
  } catch {
    showToast({ title: t('problems.picture_unreadable'), tone: 'error' });
    return undefined;
  }
}
