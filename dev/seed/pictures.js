import { createRequire } from 'node:module';
import { PALETTES } from '@mapire/domain/theme';
import sharp from 'sharp';

const { icons } = createRequire(import.meta.url)('@iconify-json/fluent-emoji/icons.json');

/** Renders a Fluent Emoji, such as "hot-dog", on the light tint of `tone`. Returns JPEG bytes. */
export function renderPicture(emojiName, tone, { width = 640, height = 640 } = {}) {
  if (!icons[emojiName]) throw new Error(`emojiName ${emojiName} is not in Fluent Emoji`);
  const size = Math.min(width, height) * 0.6;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="${PALETTES.light[`${tone}Tint`]}"/>
    <svg x="${(width - size) / 2}" y="${(height - size) / 2}" width="${size}" height="${size}" viewBox="0 0 32 32">${icons[emojiName].body}</svg>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 85 }).toBuffer();
}
