// The Firestore emulator can miss a write that commits while a listener is starting, and that
// listener then stays stale. Tests of the live clients are therefore retried, and each retry is logged.
jest.retryTimes(2, { logErrorsBeforeRetry: true });
