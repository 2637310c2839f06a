import { mkdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

// Draws the pictures in assets/: a notice with a turned-down corner and the red stamp that says "seen to".
// The web build makes its favicon and Home Screen icons from icon.png.

const [INK, PAPER, FOLD, RULE, MARKER, RED] = ['#23488a', '#fffefb', '#d3dbe2', '#9db1d1', '#ffe680', '#c93a22'];

const SHEET = 'M270 190H620L750 320V820Q750 836 734 836H270Q254 836 254 820V206Q254 190 270 190Z';
const TICK = 'M618 694l46 50l82-102';
const STAMP = 'cx="680" cy="692"';

const notice = (outline) => `
  <g transform="rotate(-6 512 512)" stroke-linecap="round" stroke-linejoin="round">
    <path d="${SHEET}" fill="${PAPER}" stroke="${outline}" stroke-width="16"/>
    <path d="M620 190V320H750Z" fill="${FOLD}" stroke="${outline}" stroke-width="16"/>
    <path d="M336 306H520" stroke="${INK}" stroke-width="40"/>
    <path d="M312 514H560" stroke="${MARKER}" stroke-width="68" stroke-linecap="butt"/>
    <path d="M330 422H670M330 514H640M330 606H490M330 698H450" stroke="${RULE}" stroke-width="24"/>
  </g>
  <circle ${STAMP} r="158" fill="${RED}"/>
  <circle ${STAMP} r="130" fill="none" stroke="${PAPER}" stroke-width="10"/>
  <path d="${TICK}" fill="none" stroke="${PAPER}" stroke-width="36" stroke-linecap="round" stroke-linejoin="round"/>`;

const scaled = (factor, drawing) =>
  `<g transform="translate(512 512) scale(${factor}) translate(-530 -516)">${drawing}</g>`;

/** Android keeps only the transparency of a notification's icon. */
const silhouette = `<g fill="none" stroke="#fff" stroke-width="60" stroke-linecap="round" stroke-linejoin="round">
  <path d="${SHEET}"/><path d="M380 540l90 100l160-200"/></g>`;

const PICTURES = {
  icon: {
    side: 1024,
    opaque: true,
    drawing: `<rect width="1024" height="1024" fill="${INK}"/>${scaled(0.92, notice('none'))}`,
  },
  // Launchers may cut away all but the middle 61%.
  'adaptive-icon': {
    side: 1024,
    drawing: `<rect width="1024" height="1024" fill="${INK}"/>${scaled(0.66, notice('none'))}`,
  },
  'splash-icon': { side: 512, drawing: scaled(1.1, notice(INK)) },
  'notification-icon': { side: 96, drawing: scaled(1.3, silhouette) },
};

const assets = new URL('../assets/', import.meta.url);
await mkdir(assets, { recursive: true });
for (const [name, { side, opaque, drawing }] of Object.entries(PICTURES)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${drawing}</svg>`;
  const picture = sharp(Buffer.from(svg)).resize(side);
  // The App Store refuses an icon that has an alpha channel.
  await (opaque ? picture.removeAlpha() : picture)
    .png({ compressionLevel: 9 })
    .toFile(fileURLToPath(new URL(`${name}.png`, assets)));
}
