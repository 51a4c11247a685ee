/** Scenario fields under which Firestore never answers. */
export const UNREACHABLE = { stalledServices: ['firestore'] };

/** Answers every request that matches `urlPattern` with `response`, the options of `route.fulfill`. */
export function stubResponse(page, urlPattern, response) {
  return page.route(urlPattern, (route) => route.fulfill(response));
}

/** Refuses every call of the function `functionName` with `reason`. */
export function refuseCalls(page, functionName, reason) {
  const error = { status: 'FAILED_PRECONDITION', details: { reason } };
  return stubResponse(page, `**/${functionName}`, { status: 400, json: { error } });
}

/** Refuses every Firestore transaction, as the security rules would. */
export function refuseTransactions(page) {
  const error = { status: 'PERMISSION_DENIED', message: 'Refused by the scenario.' };
  return stubResponse(page, /documents:commit/, { status: 403, json: { error } });
}
