import { CERTIFICATE_MEDIA_AREA, saveCertificateUrlSchema } from '@mapire/domain/courses';
import { readDocument } from '@mapire/domain/documents';
import { RefusalError } from '@mapire/domain/errors';
import { requireOwnMediaUrl } from '../providers/requireOwnMediaUrl.js';
import { getEnrolmentRef } from './courseDocuments.js';

/** Links the uploaded PDF to an issued certificate. The first URL stays. */
export const saveCertificateUrl = {
  access: 'citizen',
  schema: saveCertificateUrlSchema,
  async handler(context) {
    const { courseId, certificateUrl } = context.input;
    requireOwnMediaUrl(context, certificateUrl, CERTIFICATE_MEDIA_AREA);
    const enrolmentRef = getEnrolmentRef(context, context.caller.uid, courseId);

    const savedUrl = await context.db.runTransaction(async (transaction) => {
      const enrolment = readDocument(await transaction.get(enrolmentRef));
      if (!enrolment?.certificate)
        throw new RefusalError('certificate_not_issued', `${enrolmentRef.path} has no certificate`);
      if (enrolment.certificateUrl) return enrolment.certificateUrl;
      transaction.update(enrolmentRef, { certificateUrl });
      return certificateUrl;
    });

    // Account deletion finds files by their saved URL, so an unlinked copy would outlive the account.
    if (savedUrl !== certificateUrl) await context.providers.mediaStore.remove(certificateUrl);
  },
};
