import type { PickedFile } from './files';

export async function formPart({ uri }: PickedFile): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export function saveFile(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes]));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
  return Promise.resolve();
}

/** A browser keeps no copy of a picked file, and a download belongs to its user. */
export const forgetFiles = (): void => undefined;
