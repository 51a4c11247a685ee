import { formatParish, formatShortParish } from '../areas/index.js';

/** "Petare, Sucre" or "Estación Chacaíto". */
export function formatShortReportArea({ metroStation, parishId }) {
  return metroStation ? `Estación ${metroStation}` : formatShortParish(parishId);
}

/** "Petare, Sucre, Miranda" or "Estación Chacaíto". */
export function formatReportArea(report) {
  return report.metroStation ? formatShortReportArea(report) : formatParish(report.parishId);
}

/** "10.47620, -66.80790", the form that map apps accept. */
export function formatCoordinates({ lat, lng }) {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
