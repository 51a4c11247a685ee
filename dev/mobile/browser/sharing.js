export function shareText(message) {
  return navigator.clipboard.writeText(message);
}
