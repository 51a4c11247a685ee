import { BRAND_COLORS, PALETTES } from '../../../constants/theme';

const WEAVE_TILE_PATH =
  'M2 4h14M2 9h14M2 14h14M22 2v14M27 2v14M32 2v14M4 20v14M9 20v14M14 20v14M20 22h14M20 27h14M20 32h14';

const { gradientStart, gradientEnd, gold, white } = BRAND_COLORS;

const LOGO_DIAMONDS = [
  [26, 55, white],
  [48, 55, white],
  [70, 55, white],
  [37, 66, gold],
  [59, 66, gold],
  [48, 77, white],
];

const SEAL_SCALLOP_COUNT = 28;

function drawDiamond([centerX, centerY, fill]) {
  return `<rect x="-6.6" y="-6.6" width="13.2" height="13.2" rx="2.4" fill="${fill}" transform="translate(${centerX} ${centerY}) rotate(45)"/>`;
}

/** The mark of assets/logo.svg, centred on the origin. */
const LOGO = `<g transform="translate(-48 -48)">
  <path d="M26 35a22 22 0 0 1 44 0" fill="none" stroke="${gold}" stroke-width="6" stroke-linecap="round"/>
  <rect x="9" y="35" width="78" height="8" rx="4" fill="${white}"/>
  ${LOGO_DIAMONDS.map(drawDiamond).join('')}
</g>`;

// A PDF writer turns an SVG pattern into a low-resolution bitmap, so each tile is drawn.
function drawWeave() {
  const offsets = Array.from({ length: 28 }, (_, index) => (index - 6) * 36);
  const tiles = offsets.flatMap((x) => offsets.map((y) => `<use href="#tile" x="${x}" y="${y}"/>`));
  return `<g transform="rotate(45)">${tiles.join('')}</g>`;
}

function drawSeal() {
  const scallops = Array.from(
    { length: SEAL_SCALLOP_COUNT },
    (_, index) =>
      `<circle cy="-66" r="9" transform="rotate(${(360 * index) / SEAL_SCALLOP_COUNT})"/>`,
  );
  return `<path d="M-44 30-62 128-34 114-14 136 0 44zM44 30 62 128 34 114 14 136 0 44z" fill="${white}"/>
    <g fill="${gold}"><circle r="68"/>${scallops.join('')}</g>
    <circle r="58" fill="${gradientEnd}"/>
    <circle r="52" fill="none" stroke="${gold}" stroke-width="1.5"/>
    <path d="M-22 2-7 17 23-15" fill="none" stroke="${gold}" stroke-width="10" stroke-linecap="round" stroke-linejoin="round"/>`;
}

/** Returns the page's background as inline SVG, because printing can omit CSS backgrounds. */
export function drawCertificateArtwork() {
  return `<svg xmlns="http://www.w3.org/2000/svg" class="artwork" viewBox="0 0 1122 792" preserveAspectRatio="none">
    <defs>
      <linearGradient id="brand" x2="1" y2="1">
        <stop stop-color="${gradientStart}"/><stop offset="1" stop-color="${gradientEnd}"/>
      </linearGradient>
      <rect id="band" x="40" y="40" width="240" height="712" rx="10"/>
      <clipPath id="bandClip"><use href="#band"/></clipPath>
      <path id="tile" d="${WEAVE_TILE_PATH}" fill="none" stroke="${white}" stroke-opacity="0.13" stroke-width="1.6" stroke-linecap="round"/>
    </defs>
    <rect x="22" y="22" width="1078" height="748" rx="24" fill="none" stroke="${gold}" stroke-width="4"/>
    <rect x="31" y="31" width="1060" height="730" rx="17" fill="none" stroke="${PALETTES.light.border}"/>
    <use href="#band" fill="url(#brand)"/>
    <g clip-path="url(#bandClip)">${drawWeave()}</g>
    <g transform="translate(160 140) scale(1.15)">${LOGO}</g>
    <g transform="translate(160 572)">${drawSeal()}</g>
  </svg>`;
}
