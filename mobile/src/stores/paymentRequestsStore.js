/** Payment requests that have had no reply, as `{ functionName, requestId, input, createdAt }`. */
export const paymentRequestsStore = {
  name: 'paymentRequests',
  scope: 'user',
  version: 1,
  initialState: {},
};
