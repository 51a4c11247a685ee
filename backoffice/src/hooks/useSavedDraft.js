import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { saveDraft } from '../utils/drafts.js';

/** Saves the form's text field `name` as the draft `draftKey`, and returns its current text. */
export function useSavedDraft({ control, name, draftKey }) {
  const text = useWatch({ control, name });
  useEffect(() => saveDraft(draftKey, text), [draftKey, text]);
  return text;
}
