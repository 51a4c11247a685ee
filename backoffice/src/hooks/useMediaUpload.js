import { buildMediaPath } from '@mapire/domain/uploads';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { MEDIA_KINDS } from '../utils/mediaKinds.js';
import { useDependencies } from './useDependencies.js';
import { useIsProviderAvailable } from './useIsProviderAvailable.js';

const MUTATION_KEY = ['mediaUpload'];

export function useIsUploading() {
  return useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
}

/**
 * Uploads one file at a time to the signed-in account's `area` directory. `progress` runs from 0
 * to 1. Unmounting cancels the upload.
 */
export function useMediaUpload({ kind, area, onUploaded }) {
  const { backend, mediaStore } = useDependencies();
  const [progress, setProgress] = useState(0);
  const abortController = useRef(null);
  const { extension, prepareFile, prepareThumbnail } = MEDIA_KINDS[kind];

  function storeFile(file, options) {
    const fileName = `${crypto.randomUUID()}.${extension}`;
    const path = buildMediaPath(backend.auth.currentUser.uid, area, fileName);
    return mediaStore.upload(file, path, options);
  }

  async function uploadFile(pickedFile) {
    abortController.current = new AbortController();
    const { signal } = abortController.current;

    setProgress(0);
    const file = await prepareFile(pickedFile);
    const url = await storeFile(file, { signal, onProgress: setProgress });
    if (!prepareThumbnail) return { file, url };

    const thumbnailUrl = await storeFile(await prepareThumbnail(pickedFile), { signal });
    return { file, url, thumbnailUrl };
  }

  const { mutate, reset, isPending, variables, error } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: uploadFile,
    networkMode: 'always',
    onSuccess: (upload) => onUploaded(upload),
  });

  useEffect(() => () => abortController.current?.abort(), []);

  return {
    isConfigured: useIsProviderAvailable('mediaStore') && Boolean(mediaStore),
    isPending,
    file: variables,
    progress,
    error,
    start: mutate,
    cancel() {
      abortController.current.abort();
      reset();
    },
  };
}
