import { chromium } from 'playwright-core';
import { requireProgram } from '../runtime/prerequisites.js';

export function launchBrowser() {
  return chromium.launch({
    executablePath: requireProgram('chromium'),
    // With hinting, the headless shell spaces letters unevenly, unlike a phone.
    args: ['--disable-quic', '--disable-gpu', '--font-render-hinting=none'],
  });
}

/** Opens a page in a new browser profile. `consoleErrors` collects what the page logs or throws. */
export async function openPage(browser, contextOptions) {
  const context = await browser.newContext({
    locale: 'es-VE',
    timezoneId: 'America/Caracas',
    reducedMotion: 'reduce',
    ...contextOptions,
  });
  const page = await context.newPage();
  const consoleErrors = [];
  page.on('console', (message) => message.type() === 'error' && consoleErrors.push(message.text()));
  page.on('pageerror', (error) => consoleErrors.push(error.stack));
  return { page, consoleErrors };
}
