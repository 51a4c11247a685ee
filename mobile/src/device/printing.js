import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

/** Reads a bundled font. The print web view loads no local file, so the HTML must inline it. */
export async function readFontAsBase64(fontModule) {
  const [{ localUri }] = await Asset.loadAsync(fontModule);
  return new File(localUri).base64();
}

/** Renders `html` to `fileName` in the cache and returns its URI. The page size is in points. */
export async function printToPdf(html, { fileName, width, height }) {
  // Without textZoom, Android applies the user's font scale to the page.
  const { uri } = await printToFileAsync({ html, width, height, textZoom: 100 });
  const printedFile = new File(uri);
  const namedFile = new File(printedFile.parentDirectory, fileName);
  await printedFile.move(namedFile, { overwrite: true });
  return namedFile.uri;
}
