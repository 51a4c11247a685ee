/** `setCustomUserClaims` replaces every claim, so the existing ones are merged in. */
export async function mergeCustomClaims({ auth }, userId, claims) {
  const { customClaims } = await auth.getUser(userId);
  await auth.setCustomUserClaims(userId, { ...customClaims, ...claims });
}
