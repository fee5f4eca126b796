import { File, Paths } from 'expo-file-system';
import type { PickedFile } from '@/services/files';

/** Pasted cells travel like any other file. */
export function textFile(name: string, text: string): PickedFile {
  const file = new File(Paths.cache, 'pasted-cells.txt');
  file.write(text);
  return { uri: file.uri, name, mimeType: 'text/plain' };
}
