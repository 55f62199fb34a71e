// Renders the PNG files in assets/ from their SVG sources: node dev/ios/renderAssets.js
const { chromium } = require('@playwright/test');
const path = require('node:path');
const { pathToFileURL } = require('node:url');

const { findChromium } = require('../scripts/findChromium');

const ASSET_DIRECTORY = path.join(__dirname, '../../assets');
const VIEWPORT = { width: 1024, height: 1024 };

const ASSETS = [
  { source: 'icon.svg', output: 'icon.png', colorScheme: 'light' },
  { source: 'icon.svg', output: 'icon-dark.png', colorScheme: 'dark' },
  { source: 'icon.svg', output: 'icon-tinted.png', colorScheme: 'dark', isGrayscale: true },
  { source: 'splash.svg', output: 'splash.png', colorScheme: 'light' },
  { source: 'splash.svg', output: 'splash-dark.png', colorScheme: 'dark' },
];

async function renderAsset(browser, { source, output, colorScheme, isGrayscale }) {
  const page = await browser.newPage({ viewport: VIEWPORT, colorScheme });
  await page.goto(pathToFileURL(path.join(ASSET_DIRECTORY, source)).href);
  await page.evaluate(() => document.fonts.ready);
  if (isGrayscale) {
    await page.evaluate(() => {
      document.documentElement.style.filter = 'grayscale(1) contrast(1.3)';
    });
  }
  await page.screenshot({ path: path.join(ASSET_DIRECTORY, output), omitBackground: true });
}

async function renderAssets() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    for (const asset of ASSETS) {
      await renderAsset(browser, asset);
    }
  } finally {
    await browser.close();
  }
}

renderAssets();
