import { REPORT_WRITE_HANDLERS } from './reportWrites';

/**
 * The function that sends each kind of write: `(item, { backend, userId, queryClient,
 * markDispatched })`. It can run more than once for one item, so it must be idempotent.
 */
export const WRITE_HANDLERS = { ...REPORT_WRITE_HANDLERS };
