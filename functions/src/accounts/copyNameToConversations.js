import { forEachDocument } from '../core/forEachDocument.js';

/** A conversation holds its members' names, because a user cannot read another's profile. */
export function copyNameToConversations({ db, caller }, fullName) {
  return forEachDocument(
    db.collection('conversations').where('memberIds', 'array-contains', caller.uid),
    ({ ref }) => ref.update({ [`namesByMemberId.${caller.uid}`]: fullName }),
  );
}
