import { WATER_REPORT } from './reports';

export async function chooseParish(phone, query, name) {
  await phone.press(/^Parroquia:/);
  await phone.type('Parroquia, zona o ciudad', query);
  await phone.press(name);
}

/** Fills in a complete water report with a typed address, starting from Home. */
export async function fillWaterReport(phone, description = WATER_REPORT.description) {
  await phone.press('Reportar falla de agua');
  await phone.press('Sin agua');
  await phone.type('¿Qué está pasando?', description);
  await chooseParish(phone, 'petare', 'Petare');
  await phone.type('Dirección', WATER_REPORT.address);
}

/** Goes offline and sends a water report, from Home to the report list. */
export async function queueReportOffline(phone) {
  await phone.goOffline();
  await fillWaterReport(phone);
  await phone.press('Enviar reporte');
  await phone.press('Ver mis reportes');
}
