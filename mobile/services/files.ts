import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** As the image and document pickers describe a file. */
export interface PickedFile {
  uri: string;
  name: string;
  mimeType?: string;
}

/** React Native's FormData streams a file from this description of it. */
export function formPart({ uri, name, mimeType = 'application/octet-stream' }: PickedFile): Promise<Blob> {
  return Promise.resolve({ uri, name, type: mimeType } as unknown as Blob);
}

export async function saveFile(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  const file = new File(Paths.cache, name);
  file.write(bytes);
  await shareAsync(file.uri);
}

/** Gives a picked file an address that outlasts a restart. On a phone it has one already. */
export const lastingFile = (file: PickedFile): Promise<PickedFile> => Promise.resolve(file);

/** The system may have emptied the cache first. */
export function deleteFile(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}

const pickerFolders = ['ImagePicker', 'ImageManipulator', 'DocumentPicker'];

/** Exports and the pickers' copies, identity documents among them. The app's own assets lie in the same cache. */
export function forgetFiles(): void {
  for (const entry of Paths.cache.list()) {
    const personal =
      entry instanceof File ? !entry.name.startsWith('ExponentAsset') : pickerFolders.includes(entry.name);
    if (personal) entry.delete();
  }
}
