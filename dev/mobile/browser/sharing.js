export function shareText(message) {
  return navigator.clipboard.writeText(message);
}

export async function sharePdf(uri, dialogTitle) {
  Object.assign(document.createElement('a'), { href: uri, download: `${dialogTitle}.pdf` }).click();
}
