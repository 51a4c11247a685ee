export const MEGABYTE = 1024 * 1024;

/** Returns the MediaStore path of a file that `userId` uploads for `area`, such as "reports". */
export function buildMediaPath(userId, area, fileName) {
  return `users/${userId}/${area}/${fileName}`;
}

/** Returns whether any user uploaded `path` for `area`. `path` is null for a URL outside the store. */
export function isAreaMediaPath(path, area) {
  return Boolean(path) && isUserMediaPath(path, path.split('/')[1], area);
}

export function isUserMediaPath(path, userId, area) {
  const directory = buildMediaPath(userId, area, '');
  return path.startsWith(directory) && /^[\w-]+\.\w+$/.test(path.slice(directory.length));
}
