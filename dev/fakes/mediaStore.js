/** Sends `body`, a Blob or bytes, to the dev media server. */
export async function putWithFetch(url, body, { signal, onProgress }) {
  onProgress?.(0);
  const response = await fetch(url, { method: 'PUT', body, signal });
  onProgress?.(1);
  return { status: response.status, body: await response.text() };
}

/**
 * A MediaStore over the dev media server. `putFile(url, file, options)` sends a file in the way of
 * its platform and resolves to `{ status, body }`.
 */
export function createFakeMediaStore(baseUrl, putFile = putWithFetch) {
  const getPath = (url) => (url.startsWith(baseUrl) ? url.slice(baseUrl.length) : null);
  return {
    getPath,
    async upload(file, path, options = {}) {
      const { status, body: url } = await putFile(baseUrl + path, file, options);
      if (status !== 201) throw new Error(`PUT ${path} returned status ${status}`);
      return url;
    },
    async remove(url) {
      if (getPath(url) === null) throw new Error(`url ${url} is not in this store`);
      const { status } = await fetch(url, { method: 'DELETE' });
      if (status !== 204) throw new Error(`DELETE ${url} returned status ${status}`);
    },
  };
}
