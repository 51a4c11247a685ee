import { chromium } from 'playwright-core';
import { requireProgram } from '../runtime/prerequisites.js';

const DEFAULT_FONT_SIZE = 16;

export function launchBrowser() {
  return chromium.launch({
    executablePath: requireProgram('chromium'),
    // With hinting, the headless shell spaces letters unevenly, unlike a phone.
    args: ['--disable-quic', '--disable-gpu', '--font-render-hinting=none'],
  });
}

/** Changes the browser's font size setting, which the app's preview follows. */
async function setFontScale(page, fontScale) {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setFontSizes', {
    fontSizes: { standard: DEFAULT_FONT_SIZE * fontScale },
  });
}

/** Opens a page in a new browser profile. `consoleErrors` collects what the page logs or throws. */
export async function openPage(browser, { fontScale, ...contextOptions } = {}) {
  const context = await browser.newContext({
    locale: 'es-VE',
    timezoneId: 'America/Caracas',
    reducedMotion: 'reduce',
    ...contextOptions,
  });
  const page = await context.newPage();
  if (fontScale) await setFontScale(page, fontScale);
  const consoleErrors = [];
  page.on('console', (message) => message.type() === 'error' && consoleErrors.push(message.text()));
  page.on('pageerror', (error) => consoleErrors.push(error.stack));
  return { page, consoleErrors };
}
