import type { PickedFile } from '@/services/files';

export function textFile(name: string, text: string): PickedFile {
  return { uri: URL.createObjectURL(new Blob([text], { type: 'text/plain' })), name };
}
