import { RefusalError } from '@mapire/domain/errors';
import { attachReportPhotoSchema, REPORT_MAX_PHOTO_COUNT } from '@mapire/domain/reports';
import { requireOwnMediaUrl } from '../../providers/requireOwnMediaUrl.js';
import { getOwnReport, getReportRef } from '../reportDocuments.js';

/** Adds an uploaded photo to a numbered report in any status. A repeated URL is added once. */
export const attachReportPhoto = {
  access: 'citizen',
  schema: attachReportPhotoSchema,
  async handler(context) {
    const { reportId, photoUrl } = context.input;
    requireOwnMediaUrl(context, photoUrl, 'reports');

    await context.db.runTransaction(async (transaction) => {
      const { photoUrls } = await getOwnReport(transaction, context);
      if (photoUrls.includes(photoUrl)) return;
      if (photoUrls.length >= REPORT_MAX_PHOTO_COUNT) {
        throw new RefusalError(
          'report_photo_limit',
          `report ${reportId} already has ${photoUrls.length} photos`,
        );
      }
      transaction.update(getReportRef(context, reportId), {
        photoUrls: [...photoUrls, photoUrl],
        updatedAt: context.now,
      });
    });
  },
};
