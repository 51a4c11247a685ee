/** The values of the feedback form, until they are sent. */
export const feedbackDraftStore = {
  name: 'feedbackDraft',
  scope: 'user',
  version: 1,
  initialState: { type: 'bug', text: '' },
};
