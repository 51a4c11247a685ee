const EMPTY_DRAFT = { text: '', replyTo: null };
const MAX_DOWNLOADED_PHOTO_COUNT = 100;

export const chatStore = {
  name: 'chat',
  scope: 'user',
  version: 1,
  initialState: {
    /** `{ text, replyTo }` by conversation ID. */
    drafts: {},
    /** The phone number or e-mail address that the user typed to find each peer, by peer ID. */
    contacts: {},
    /** The latest messages whose photo the user chose to download with the data saver on. */
    downloadedPhotoIds: [],
    /** `{ conversationId, kind }` while a picker is open. Still set at start-up after a kill. */
    openPicker: null,
  },
};

export function getDraft({ drafts }, conversationId) {
  return drafts[conversationId] ?? EMPTY_DRAFT;
}

export function updateDraft(state, conversationId, changes) {
  const draft = { ...getDraft(state, conversationId), ...changes };
  const isEmpty = draft.text === '' && draft.replyTo === null;
  // An undefined value is left out of the stored JSON.
  return { drafts: { ...state.drafts, [conversationId]: isEmpty ? undefined : draft } };
}

export function addDownloadedPhoto({ downloadedPhotoIds }, messageId) {
  return {
    downloadedPhotoIds: [...downloadedPhotoIds, messageId].slice(-MAX_DOWNLOADED_PHOTO_COUNT),
  };
}
