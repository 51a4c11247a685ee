import { doc, serverTimestamp } from 'firebase/firestore';
import { runDocumentTransaction } from './firestore';

/** Creates the document, unless an earlier attempt already has. */
export function createFeedback({ db }, feedbackId, feedback) {
  return runDocumentTransaction(doc(db, 'feedback', feedbackId), (transaction, snapshot) => {
    if (snapshot.exists()) return;
    transaction.set(snapshot.ref, { ...feedback, status: 'open', createdAt: serverTimestamp() });
  });
}
