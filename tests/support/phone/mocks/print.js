// expo-print over Chromium, the engine of Android's print web view, so tests read a real PDF.
import { requireNodeModule } from '../requireNodeModule';
import { File, Paths } from './fileSystem';

const POINTS_PER_INCH = 72;

export async function printToFileAsync({ html, width, height }) {
  const browser = await requireNodeModule('./dev/browser/launchBrowser.js').launchBrowser();
  try {
    const page = await browser.newPage();
    await page.setContent(html);
    const { path, uri } = new File(Paths.cache, 'Print', `${crypto.randomUUID()}.pdf`);
    await page.pdf({
      path,
      width: `${width / POINTS_PER_INCH}in`,
      height: `${height / POINTS_PER_INCH}in`,
    });
    return { uri };
  } finally {
    await browser.close();
  }
}
