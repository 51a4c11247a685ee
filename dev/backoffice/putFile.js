/** Sends `file` to the dev media server. Unlike fetch, XMLHttpRequest reports upload progress. */
export function putFile(url, file, { signal, onProgress }) {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const request = new XMLHttpRequest();
    signal.addEventListener('abort', () => request.abort());
    request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / total);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = () => reject(new Error(`PUT ${url} failed`));
    request.onabort = () => reject(signal.reason);
    request.open('PUT', url);
    request.send(file);
  });
}
