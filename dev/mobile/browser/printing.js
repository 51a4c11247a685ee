// The app's `device.printing` for the preview. A page cannot print itself to a file, so the HTML is
// drawn on a canvas and the PDF holds that picture. On a phone the PDF holds text.
import { Asset } from 'expo-asset';
import { buildImagePdf } from './buildImagePdf';

const CSS_PIXELS_PER_POINT = 96 / 72;
const IMAGE_PIXELS_PER_POINT = 3;

export async function readFontAsBase64(fontModule) {
  const response = await fetch(Asset.fromModule(fontModule).uri);
  const bytes = new Uint8Array(await response.arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

async function loadHtmlAsImage(html, page) {
  const { documentElement } = new DOMParser().parseFromString(html, 'text/html');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${page.width * CSS_PIXELS_PER_POINT}" height="${page.height * CSS_PIXELS_PER_POINT}">
    <foreignObject width="100%" height="100%">${new XMLSerializer().serializeToString(documentElement)}</foreignObject>
  </svg>`;
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  return image;
}

export async function printToPdf(html, page) {
  const width = page.width * IMAGE_PIXELS_PER_POINT;
  const height = page.height * IMAGE_PIXELS_PER_POINT;
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(await loadHtmlAsImage(html, page), 0, 0, width, height);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg' });
  return URL.createObjectURL(buildImagePdf({ jpeg, width, height }, page));
}
