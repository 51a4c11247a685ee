import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

// Callers store the file name only, because iOS changes the document path on each update.
const DIRECTORY_NAME = 'attachments';

function getFile(name) {
  return new File(Paths.document, DIRECTORY_NAME, name);
}

/** Copies a file out of the purgeable cache, and returns `{ name, sizeBytes }`. */
export async function persistFile(sourceUri, extension) {
  new Directory(Paths.document, DIRECTORY_NAME).create({ idempotent: true });
  const name = `${randomUUID()}.${extension}`;
  await new File(sourceUri).copy(getFile(name));
  return { name, sizeBytes: getFile(name).size };
}

/** Returns the URI of a persisted file, or null when it no longer exists. */
export function getFileUri(name) {
  const file = getFile(name);
  return file.exists ? file.uri : null;
}

export async function deleteFile(name) {
  const file = getFile(name);
  if (file.exists) file.delete();
}
