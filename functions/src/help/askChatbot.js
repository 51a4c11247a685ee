import { readDocuments } from '@mapire/domain/documents';
import { askChatbotSchema, findReportNumber, getFaq } from '@mapire/domain/help';
import { findCourtesy, findFaqAnswer } from '@mapire/domain/help/search';
import { MINUTE_MS } from '@mapire/domain/time';

const REPORT_FIELDS = [
  'number',
  'category',
  'subcategory',
  'problemType',
  'status',
  'lastNote',
  'updatedAt',
];

/** Returns the caller's report with `reportNumber`, or the caller's latest when that is null. */
async function findOwnReport({ db, caller }, reportNumber) {
  const ownReports = db.collection('reports').where('userId', '==', caller.uid);
  const query = reportNumber
    ? ownReports.where('number', '==', reportNumber)
    : ownReports.orderBy('createdAt', 'desc');
  const [report = null] = readDocuments(
    await query
      .select(...REPORT_FIELDS)
      .limit(1)
      .get(),
  );
  return report;
}

/**
 * Returns `{ faq, courtesy, suggestedQuestions, reportNumber, report }`. `faq` is null for another
 * topic. `report` is null when `reportNumber` is someone else's, exactly as when it does not exist.
 */
export const askChatbot = {
  access: 'citizen',
  schema: askChatbotSchema,
  rateLimit: { maxCount: 30, windowMs: MINUTE_MS },
  async handler(context) {
    const { question } = context.input;
    const { faqId, suggestions } = findFaqAnswer(question);
    const reportNumber = findReportNumber(question);
    const isAboutOwnReport = reportNumber !== null || faqId === 'report_status';

    return {
      faq: getFaq(faqId),
      courtesy: findCourtesy(question),
      suggestedQuestions: suggestions.map((id) => getFaq(id).question),
      reportNumber,
      report: isAboutOwnReport ? await findOwnReport(context, reportNumber) : null,
    };
  },
};
