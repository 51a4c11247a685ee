import { getParish } from '@mapire/domain/areas';
import { format24HourTime, formatNumericDate } from '@mapire/domain/formats';
import { getCategory, getProblem, getSubcategory, REPORT_STATUSES } from '@mapire/domain/reports';
import { MINUTE_MS } from '@mapire/domain/time';
import { stringify } from 'csv-stringify/sync';
import { redactPersonalData } from './redactPersonalData.js';

const MODE_LABELS = { own: 'Propio', third_party: 'Por un tercero', collective: 'Colectivo' };

/** "08/01/2027 14:05" in Caracas time, which a Spanish Excel reads as a date. */
function formatCsvDateTime(instant) {
  return `${formatNumericDate(instant)} ${format24HourTime(instant)}`;
}

function formatBoolean(value) {
  if (value === null) return null;
  return value ? 'Sí' : 'No';
}

function convertToMinutes(durationMs) {
  return durationMs === null ? null : Math.round(durationMs / MINUTE_MS);
}

// The address and the coordinates identify a home, so the parish is the finest location exported.
function buildRow(report) {
  const parish = report.parishId && getParish(report.parishId);
  const names = [report.ownerName, report.affectedName].filter(Boolean);
  return {
    Número: report.number,
    Recibido: formatCsvDateTime(report.createdAt),
    Estatus: REPORT_STATUSES[report.status].label,
    Urgente: formatBoolean(report.isUrgent),
    Categoría: getCategory(report).label,
    Subcategoría: getSubcategory(report).label,
    Problema: getProblem(report).label,
    Estado: parish?.stateName,
    Municipio: parish?.municipalityName,
    Parroquia: parish?.name,
    Estación: report.metroStation,
    Modalidad: MODE_LABELS[report.mode],
    'Personas afectadas': report.peopleCount,
    'Primera respuesta (min)': convertToMinutes(report.firstResponseMs),
    'Resolución (min)': convertToMinutes(report.resolutionMs),
    '¿Se resolvió?': formatBoolean(report.isFixed),
    'Seguimiento de': report.followUpOf?.number,
    Descripción: redactPersonalData(report.description, names),
  };
}

/**
 * Formats reports, each with its `ownerName`, for a Spanish Excel: it splits on semicolons and
 * needs the byte order mark to read UTF-8. Only the first page has the mark and the header.
 */
export function formatReportCsv(reports, { isFirstPage }) {
  return stringify(reports.map(buildRow), {
    bom: isFirstPage,
    header: isFirstPage,
    delimiter: ';',
    record_delimiter: 'windows',
    quoted_match: /\n/,
    escape_formulas: true,
  });
}
