import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

// Callers store the file name only, because iOS changes the document path on each update.
const DIRECTORY_NAME = 'attachments';

// Where the Expo modules leave picked photos and videos, voice recordings and PDFs.
const TEMPORARY_DIRECTORY_NAMES = [
  'ImagePicker',
  'ImageManipulator',
  'Audio',
  'ExpoAudio',
  'Print',
];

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

/** Deletes the user's files from the cache. The app's own cached assets stay. */
export async function deleteTemporaryFiles() {
  for (const name of TEMPORARY_DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
