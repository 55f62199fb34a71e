const OUTPUT_DIRECTORY = 'build/screenshots';
const ANIMATION_DURATION_MS = 600;

const PHONE_VIEWPORT = { width: 390, height: 844 };
const OTHER_VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 820, height: 1180 },
  { width: 1180, height: 820 },
];

/** The sample stash on the fake backend, so that one capture's edits never reach the next. */
export const SAMPLE_QUERY = { profile: 'sample', backend: 'fake' };

async function saveScreenshot(page, name, viewport, colorScheme) {
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({
    path: `${OUTPUT_DIRECTORY}/${name}-${viewport.width}-${colorScheme}.png`,
  });
}

/** Captures the current screen at 390 × 844, in dark and light. */
export async function captureScreen({ page }, name) {
  await saveScreenshot(page, name, PHONE_VIEWPORT, 'dark');
  await saveScreenshot(page, name, PHONE_VIEWPORT, 'light');
}

/** Captures the current screen on a small phone and an iPad as well. */
export async function captureScreenAtAllSizes(app, name) {
  for (const viewport of OTHER_VIEWPORTS) {
    await saveScreenshot(app.page, name, viewport, 'light');
  }
  await captureScreen(app, name);
}
