import { File } from 'expo-file-system';

/** Streams a file of the document directory to the dev media server. */
export function putFile(url, { uri, contentType }, { signal, onProgress }) {
  return new File(uri).upload(url, {
    httpMethod: 'PUT',
    headers: { 'Content-Type': contentType },
    signal,
    onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
  });
}
