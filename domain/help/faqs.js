import { FAQ_SECTIONS } from './faqData.js';

export { FAQ_SECTIONS };

/** The questions that are suggested before the user has asked one. */
export const STARTER_FAQ_IDS = [
  'create_report',
  'report_status',
  'report_categories',
  'offline_drafts',
];

export function getFaq(faqId) {
  return FAQ_SECTIONS.flatMap(({ faqs }) => faqs).find(({ id }) => id === faqId) ?? null;
}
