// Draws the app icon and splash images into assets/.
import { chromium } from '@playwright/test';
import { findChromium } from './find-chromium.js';

const SIZE = 1024;
const BAR_HEIGHTS = [520, 400, 280, 170];
const BASELINE_Y = 772;

function drawMark({ firstBar, bars, flag, background = 'none', scale = 1 }) {
  const rectangles = BAR_HEIGHTS.map(
    (height, index) =>
      `<rect x="${150 + index * 132}" y="${BASELINE_Y - height}" width="92" height="${height}" rx="46" fill="${index === 0 ? firstBar : bars}"/>`,
  );
  return `<svg width="${SIZE}" height="${SIZE}" style="display:block">
    <rect width="100%" height="100%" fill="${background}"/>
    <g transform-origin="center" transform="scale(${scale})">
      ${rectangles.join('')}
      <path d="M712 752V420" stroke="${flag}" stroke-width="40" stroke-linecap="round"/>
      <path d="M712 420h146v118H712z" fill="${flag}" stroke="${flag}" stroke-width="40" stroke-linejoin="round"/>
    </g>
  </svg>`;
}

const ON_DARK = { firstBar: '#5A626E', bars: '#FF7A4D', flag: '#F2F4F7' };
// Android masks an adaptive icon to a circle of 61% of its size.
const SAFE_SCALE = 0.64;

const IMAGES = {
  icon: { ...ON_DARK, background: '#12161C' },
  'adaptive-icon': { ...ON_DARK, scale: SAFE_SCALE },
  'monochrome-icon': { firstBar: '#FFF', bars: '#FFF', flag: '#FFF', scale: SAFE_SCALE },
  'splash-light': { firstBar: '#B3B5B8', bars: '#C93A12', flag: '#12161C', scale: SAFE_SCALE },
};

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
for (const [name, options] of Object.entries(IMAGES)) {
  await page.setContent(`<body style="margin:0">${drawMark(options)}</body>`);
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: !options.background });
}
await browser.close();
