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

/** A blob's address ends with its page, so the bytes go into the address itself. */
export async function lastingFile(file: PickedFile): Promise<PickedFile> {
  const reader = new FileReader();
  reader.readAsDataURL(await formPart(file));
  await new Promise((resolve) => (reader.onloadend = resolve));
  deleteFile(file.uri);
  return { ...file, uri: reader.result as string };
}

export const deleteFile = (uri: string): void => URL.revokeObjectURL(uri);

/** A browser keeps no copy of a picked file, and a download belongs to its user. */
export const forgetFiles = (): void => undefined;
