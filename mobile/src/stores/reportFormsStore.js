export const reportFormsStore = {
  name: 'reportForms',
  scope: 'user',
  version: 1,
  initialState: {
    /** Forms that the user has not sent, as `{ reportId, values, updatedAt }`. */
    forms: [],
    /** The form on screen. It is still set at start-up when the process was killed. */
    openReportId: null,
    /** `{ parishId, address }` of the last own report; `address` is null when GPS was used. */
    lastLocation: null,
    /** The parish whose outage notices the user asked for on Home. */
    chosenParishId: null,
    /** Unsent comment text by report ID. */
    commentDrafts: {},
  },
};

export function findReportForm({ forms }, reportId) {
  return forms.find((form) => form.reportId === reportId);
}

export function removeReportForm({ forms }, reportId) {
  return { forms: forms.filter((form) => form.reportId !== reportId) };
}

export function upsertReportForm(state, reportId, values) {
  return {
    forms: [
      { reportId, values, updatedAt: Date.now() },
      ...removeReportForm(state, reportId).forms,
    ],
  };
}
