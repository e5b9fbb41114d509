// Renders the PNG files in this directory: node apps/mobile/assets/renderIcons.mjs [path to Chromium]
import { fileURLToPath } from 'node:url';

import { chromium } from '@playwright/test';

const SIZE_PX = 1024;

const drawBackground = (cornerRadius = 0) => `
  <linearGradient id="brand" x2="1" y2="1"><stop stop-color="#00B4DB"/><stop offset="1" stop-color="#7B2FBE"/></linearGradient>
  <rect width="1024" height="1024" rx="${cornerRadius}" fill="url(#brand)"/>`;

const drawLetter = (scale = 1) => `
  <path transform="translate(512 512) scale(${scale})" d="M176-138A214 214 0 1 0 176 138" fill="none" stroke="#FFFFFF"
    stroke-width="124" stroke-linecap="round"/>`;

const contentByFileName = {
  'icon.png': drawBackground() + drawLetter(),
  // Android masks an adaptive icon to its central two thirds.
  'adaptive-icon-foreground.png': drawLetter(2 / 3),
  'adaptive-icon-background.png': drawBackground(),
  'splash-icon.png': drawBackground(288) + drawLetter(),
};

const browser = await chromium.launch({ executablePath: process.argv[2] });
const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } });
for (const [fileName, content] of Object.entries(contentByFileName)) {
  await page.setContent(`<body style="margin:0"><svg viewBox="0 0 1024 1024" style="display:block">${content}</svg>`);
  await page.screenshot({ path: fileURLToPath(new URL(fileName, import.meta.url)), omitBackground: true });
}
await browser.close();
