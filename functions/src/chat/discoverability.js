import { readDocument } from '@mapire/domain/documents';
import { RefusalError } from '@mapire/domain/errors';

async function findDiscoverableProfile({ db, caller }, userId) {
  const paths = [
    `users/${userId}`,
    `accounts/${userId}`,
    `userSettings/${userId}`,
    `users/${userId}/blocks/${caller.uid}`,
  ];
  const snapshots = await db.getAll(...paths.map((path) => db.doc(path)));
  const [profile, account, settings, block] = snapshots.map(readDocument);
  const isHidden = !account || account.isSuspended || settings?.isDiscoverable === false || block;
  return isHidden ? null : profile;
}

/**
 * Returns the profile of `userId`, which is undefined for an unknown contact. An unknown user, a
 * suspended one, one who opted out and one who blocked the caller all get the same refusal.
 */
export async function requireDiscoverableProfile(context, userId) {
  if (userId === context.caller.uid) {
    throw new RefusalError('contact_is_own', 'userId is the uid of the caller');
  }
  const profile = userId && (await findDiscoverableProfile(context, userId));
  if (!profile) throw new RefusalError('user_not_discoverable', 'no discoverable user matches');
  return profile;
}
