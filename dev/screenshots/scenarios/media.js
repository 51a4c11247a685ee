import { clickButton, goOffline, waitForImages } from '../../browser/pageActions.js';
import { defineEmptyCollectionSteps, stallVideos, waitForPlayback } from '../contentSteps.js';
import { UNREACHABLE } from '../networkSteps.js';

const FEED = { login: 'citizen', path: '/videos' };
const DETAIL = { login: 'citizen', path: '/videos/orinoco-delta' };
const TITLE = 'Los caños del delta';

async function goOfflineInFeed({ page }) {
  await page.getByText('Más recientes').waitFor();
  await waitForImages(page);
  await goOffline(page);
}

export const scenarios = [
  { ...FEED, name: 'media-feed', isMain: true, expectedText: 'Más recientes' },
  {
    ...FEED,
    name: 'media-feed-partly-watched',
    expectedText: 'El relámpago del Catatumbo',
    async prepare({ page }) {
      await page.getByLabel('Documentales').click();
      await clickButton(page, TITLE);
      await waitForPlayback(page);
      await page.locator('video').evaluate((video) => (video.currentTime = 28));
      await page.waitForFunction(() => document.querySelector('video').currentTime > 30);
      await clickButton(page, 'Volver');
    },
  },
  {
    ...FEED,
    ...defineEmptyCollectionSteps('mediaItems'),
    name: 'media-feed-empty',
    expectedText: 'Aún no hay videos',
  },
  { ...FEED, ...UNREACHABLE, name: 'media-feed-loading', isLoading: true, expectedText: 'Todo' },
  {
    ...FEED,
    ...UNREACHABLE,
    name: 'media-feed-error',
    expectedText: 'Reintentar',
    prepare: ({ page }) => goOffline(page),
  },
  {
    ...FEED,
    name: 'media-feed-offline',
    hasFailedRequests: true,
    expectedText: 'Sin conexión',
    prepare: goOfflineInFeed,
  },
  {
    ...FEED,
    name: 'media-detail',
    isMain: true,
    expectedText: 'También te puede gustar',
    async prepare({ page }) {
      await clickButton(page, TITLE);
      await waitForPlayback(page);
    },
  },
  {
    ...DETAIL,
    ...UNREACHABLE,
    name: 'media-detail-loading',
    isLoading: true,
    expectedText: 'Videos',
  },
  {
    ...FEED,
    name: 'media-detail-stopped',
    expectedText: 'También te puede gustar',
    async prepare({ page }) {
      await clickButton(page, TITLE);
      await waitForPlayback(page);
      await clickButton(page, 'Las guacamayas');
      await waitForPlayback(page);
      await clickButton(page, 'Volver');
      await page.getByLabel('Reproducir video').waitFor();
    },
  },
  {
    ...FEED,
    name: 'media-detail-buffering',
    expectedText: 'Cargando video',
    async prepare({ page }) {
      await stallVideos(page);
      await clickButton(page, TITLE);
    },
  },
  {
    ...FEED,
    name: 'media-detail-failed',
    hasFailedRequests: true,
    expectedText: 'No pudimos reproducir',
    async prepare({ page }) {
      await page.route('**/*.mp4', (route) => route.abort());
      await clickButton(page, TITLE);
    },
  },
  {
    ...FEED,
    name: 'media-detail-offline',
    hasFailedRequests: true,
    expectedText: 'Necesitas conexión',
    async prepare({ page }) {
      await goOfflineInFeed({ page });
      await clickButton(page, TITLE);
    },
  },
  {
    ...DETAIL,
    name: 'media-detail-not-found',
    path: '/videos/andean-coffee',
    expectedText: 'no está disponible',
  },
];
