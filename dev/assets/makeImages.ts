import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from 'playwright-core';

import { launchChromium } from '../chromium';

interface Picture {
  file: string;
  size: number;
  /** The width of the mark's loop. Its dot sticks out, so a round mask must be 9% wider. */
  markSize: number;
  color: string;
  background?: string;
}

const ROOT = path.join(__dirname, '../..');
const IMAGES = 'assets/images';
const MARK = readFileSync(path.join(ROOT, IMAGES, 'mark.svg'), 'utf8');

const ORANGE = '#FF7A33';
const BLACK = '#050505';
const WHITE = '#FFFFFF';

const PICTURES: Picture[] = [
  { file: `${IMAGES}/icon.png`, size: 1024, markSize: 744, color: ORANGE, background: BLACK },
  { file: `${IMAGES}/watch-icon.png`, size: 1024, markSize: 720, color: ORANGE, background: BLACK },
  // An Android launcher may crop all but a circle 66/108 as wide as the picture.
  { file: `${IMAGES}/adaptive-icon.png`, size: 1024, markSize: 480, color: ORANGE },
  { file: `${IMAGES}/monochrome-icon.png`, size: 1024, markSize: 480, color: WHITE },
  // Android 12 crops a splash to a circle two thirds as wide as the picture.
  { file: `${IMAGES}/splash-dark.png`, size: 1024, markSize: 600, color: ORANGE },
  { file: `${IMAGES}/splash-light.png`, size: 1024, markSize: 600, color: BLACK },
  { file: `${IMAGES}/notification-icon.png`, size: 96, markSize: 88, color: WHITE },
  { file: `${IMAGES}/mark.png`, size: 192, markSize: 192, color: ORANGE },
  { file: 'dev/assets/favicon.png', size: 64, markSize: 64, color: ORANGE },
];

async function draw(page: Page, picture: Picture): Promise<void> {
  const { file, size, markSize, color, background = 'transparent' } = picture;
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`
    <style>
      body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${background} }
      svg { width: ${markSize}px; color: ${color} }
    </style>
    ${MARK}
  `);
  await page.screenshot({ path: path.join(ROOT, file), omitBackground: true });
}

async function main(): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const picture of PICTURES) {
      console.log(picture.file);
      await draw(page, picture);
    }
  } finally {
    await browser.close();
  }
}

main().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
