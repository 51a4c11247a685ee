import { chooseFiles, clickButton } from '../browser/pageActions.js';
import { renderPicture } from '../seed/pictures.js';

export async function chooseSubject(page, categoryLabel, subcategoryLabel) {
  await clickButton(page, categoryLabel);
  await page.getByRole('button', { name: subcategoryLabel, exact: true }).click();
}

export async function searchParish(page, query) {
  await clickButton(page, 'Parroquia:');
  await page.getByRole('searchbox').fill(query);
}

/** Fills in a complete water report, starting from Home. */
export async function fillWaterReport(page) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 10.4762, longitude: -66.8079, accuracy: 12 });
  await clickButton(page, 'Reportar falla de agua');
  await page.getByRole('radio', { name: 'Tubería rota' }).click();
  await searchParish(page, 'petare');
  await page.getByRole('radio', { name: 'Petare' }).click();
  await page
    .getByLabel('¿Qué está pasando?')
    .fill('Hay un bote de agua frente a la panadería desde el lunes y la calle se está hundiendo.');
}

export async function attachPhotos(page) {
  const buffers = [
    await renderPicture('construction', 'warning'),
    await renderPicture('droplet', 'info'),
  ];
  await chooseFiles(
    page,
    'Elegir de la galería',
    buffers.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
  await page.getByLabel('Quitar foto 2').waitFor();
}
