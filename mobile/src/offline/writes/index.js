import { CHAT_WRITE_HANDLERS } from './chatWrites';
import { COURSE_WRITE_HANDLERS } from './courseWrites';
import { INBOX_WRITE_HANDLERS } from './inboxWrites';
import { PROFILE_WRITE_HANDLERS } from './profileWrites';
import { REPORT_WRITE_HANDLERS } from './reportWrites';

/**
 * The function that sends each kind of write: `(item, { backend, userId, queryClient,
 * markDispatched })`. It can run more than once for one item, so it must be idempotent.
 */
export const WRITE_HANDLERS = {
  ...REPORT_WRITE_HANDLERS,
  ...CHAT_WRITE_HANDLERS,
  ...COURSE_WRITE_HANDLERS,
  ...INBOX_WRITE_HANDLERS,
  ...PROFILE_WRITE_HANDLERS,
};
