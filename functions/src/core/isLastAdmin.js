/** Reads in `transaction`, so two admins who leave at once cannot each count on the other. */
export async function isLastAdmin(transaction, { db }, account) {
  if (!account.roles.includes('admin')) return false;
  const admins = await transaction.get(
    db.collection('accounts').where('roles', 'array-contains', 'admin').limit(2),
  );
  return admins.size === 1;
}
