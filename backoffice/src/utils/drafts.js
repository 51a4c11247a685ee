// Unsent texts by key. They outlive a panel, a page and a reload, but not the tab or the session.

export function readDraft(key) {
  return sessionStorage.getItem(key) ?? '';
}

export function removeDraft(key) {
  sessionStorage.removeItem(key);
}

export function saveDraft(key, text) {
  if (text) sessionStorage.setItem(key, text);
  else removeDraft(key);
}

export function clearDrafts() {
  sessionStorage.clear();
}
