import { RefusalError } from '@mapire/domain/errors';
import { MEGABYTE } from '@mapire/domain/uploads';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../../context/DependenciesContext';
import { useQueuedItems, useWriteQueue } from '../../../context/UserContext';
import { useAction } from '../../../hooks/useAction';
import { useCanUploadMedia } from '../../../hooks/useCapabilities';
import { persistAttachment } from '../../../offline/attachments';
import { buildCertificateWrite, getCertificateWriteId } from '../../../offline/writes/courseWrites';
import { printCertificate } from '../certificate/printCertificate';

const MAX_PDF_BYTES = 5 * MEGABYTE;

/**
 * An action that renders the enrolment's certificate and opens it. It needs no connection: the
 * copy for the MediaStore waits in the write queue.
 */
export function useCertificateDownload({ courseId, certificate, certificateUrl }) {
  const { t } = useTranslation();
  const { device, reportError } = useDependencies();
  const writeQueue = useWriteQueue();
  const isQueued = useQueuedItems(({ id }) => id === getCertificateWriteId(courseId)).length > 0;
  const needsUpload = useCanUploadMedia() && !certificateUrl && !isQueued;

  async function enqueueUpload(uri) {
    const { name } = await persistAttachment(device, uri, 'pdf', MAX_PDF_BYTES);
    await writeQueue.enqueueWrites([buildCertificateWrite(courseId, name)]);
  }

  return useAction(async () => {
    try {
      const uri = await printCertificate(device.printing, certificate, t);
      // The user still gets the PDF when its copy cannot be queued; the next download tries again.
      if (needsUpload) await enqueueUpload(uri).catch(reportError);
      await device.sharing.sharePdf(
        uri,
        t('courses.certificate.shareTitle', { serial: certificate.serial }),
      );
    } catch (error) {
      reportError(error);
      throw new RefusalError('certificate_pdf_failed', `opening the PDF failed: ${error.message}`);
    }
  });
}
