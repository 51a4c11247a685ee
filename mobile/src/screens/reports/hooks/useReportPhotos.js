import { REPORT_MAX_PHOTO_COUNT, REPORT_PHOTO_MAX_BYTES } from '@mapire/domain/reports';
import { useEffect, useEffectEvent } from 'react';
import { useWatch } from 'react-hook-form';
import { useDependencies } from '../../../context/DependenciesContext';
import { useAction } from '../../../hooks/useAction';
import { persistPhoto } from '../../../offline/attachments';

/** Adds and removes the form's photos. The form holds the names of persisted files. */
export function useReportPhotos({ form, saveForm, isResumed }) {
  const { device, reportError } = useDependencies();
  const { control, getValues, setValue } = form;
  const photoNames = useWatch({ control, name: 'photoNames' });
  const freeSlotCount = REPORT_MAX_PHOTO_COUNT - photoNames.length;

  const addition = useAction(async (getSourceUris) => {
    // Android can kill the app behind a picker, so the form is in storage before one opens.
    await saveForm();

    for (const uri of (await getSourceUris()).slice(0, freeSlotCount)) {
      const { name } = await persistPhoto(device, uri, REPORT_PHOTO_MAX_BYTES);
      setValue('photoNames', [...getValues('photoNames'), name]);
    }
  });

  const addRecoveredPhotos = useEffectEvent(async () => {
    if (!isResumed) return;
    const uris = await device.photos.recoverPendingPhotos();
    if (uris.length > 0) addition.run(() => uris);
  });

  useEffect(() => {
    addRecoveredPhotos().catch(reportError);
  }, [reportError]);

  function removePhoto(removedName) {
    setValue(
      'photoNames',
      photoNames.filter((name) => name !== removedName),
    );
    device.files.deleteFile(removedName).catch(reportError);
  }

  return {
    photoNames,
    canAddPhoto: freeSlotCount > 0,
    isAdding: addition.isPending,
    error: addition.error,
    addFromCamera: () => addition.run(device.photos.capturePhoto),
    addFromGallery: () => addition.run(() => device.photos.pickPhotos(freeSlotCount)),
    removePhoto,
  };
}
