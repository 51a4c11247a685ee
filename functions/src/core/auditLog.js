/** Records a staff action on the document at `targetPath`, in the transaction that performs it. */
export function writeAuditRecord(transaction, context, targetPath, details = {}) {
  const { db, caller, functionName, now } = context;
  transaction.create(db.collection('auditLog').doc(), {
    action: functionName,
    actorId: caller.uid,
    targetPath,
    details,
    createdAt: now,
  });
}
