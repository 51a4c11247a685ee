import { clickButton, goOffline } from '../../browser/pageActions.js';
import { fillWaterReport } from '../reportSteps.js';

async function fillNoWaterReport({ page }) {
  await fillWaterReport(page);
  await page.getByLabel('¿Qué está pasando?').fill('No llega agua a mi calle desde el lunes.');
  await page.getByRole('radio', { name: 'Sin agua' }).click();
}

async function chooseHomeParish(page, name) {
  await clickButton(page, 'Entérate de las fallas');
  await page.getByRole('searchbox').fill(name);
  await page.getByRole('radio', { name }).first().click();
}

export const scenarios = [
  {
    name: 'area-outage-form',
    login: 'newcomer',
    isMain: true,
    expectedText: 'Aviso del equipo',
    prepare: fillNoWaterReport,
  },
  {
    name: 'area-outage-duplicate',
    login: 'citizen',
    expectedText: 'Aviso del equipo',
    prepare: fillNoWaterReport,
  },
  {
    name: 'area-outage-duplicate-sheet',
    login: 'citizen',
    expectedText: 'Repetirlo no lo adelanta',
    async prepare({ page }) {
      await fillNoWaterReport({ page });
      await page.getByText('Ya reportaste este problema').waitFor();
      await clickButton(page, 'Enviar reporte');
    },
  },
  {
    name: 'area-outage-duplicate-queued',
    login: 'newcomer',
    hasFailedRequests: true,
    expectedText: 'Tu reporte está guardado y sale',
    async prepare({ page }) {
      await fillWaterReport(page);
      await goOffline(page);
      await clickButton(page, 'Enviar reporte');
      await clickButton(page, 'Ir al inicio');
      await clickButton(page, 'Reportar falla de agua');
      await page.getByRole('radio', { name: 'Tubería rota' }).click();
    },
  },
  {
    name: 'area-outage-home',
    login: 'newcomer',
    isMain: true,
    expectedText: 'Avisos en Petare',
    prepare: ({ page }) => chooseHomeParish(page, 'Petare'),
  },
  {
    name: 'area-outage-home-none',
    login: 'newcomer',
    expectedText: 'Sin avisos de fallas',
    prepare: ({ page }) => chooseHomeParish(page, 'El Hatillo'),
  },
];
