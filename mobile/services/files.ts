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
