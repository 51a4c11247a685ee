import { ROLE_LABELS } from '../accounts/index.js';
import { formatInteger, formatNumericDate } from '../formats/index.js';
import { PUBLICATION_STATUSES } from '../media/index.js';
import { formatRate, formatShortVes, formatSigned, formatUsd } from '../money/index.js';
import { ORDER_STATUSES } from '../orders/index.js';
import { REPORT_STATUSES } from '../reports/index.js';
import { getCaracasDayStart } from '../time/index.js';
import { OPERATOR_NAMES } from '../topups/index.js';

const MAX_LISTED_NUMBER_COUNT = 5;

const REVEALED_FIELD_LABELS = {
  nationalId: 'Cédula',
  phone: 'Teléfono',
  email: 'Correo',
  affectedId: 'Cédula de la persona afectada',
};

const STATUSES_BY_COLLECTION = { reports: REPORT_STATUSES, orders: ORDER_STATUSES };

const quoteText = (text) => `«${text}»`;
const formatRoles = (roles) => roles.map((role) => ROLE_LABELS[role]).join(', ') || 'Sin roles';

function formatReportNumbers(numbers) {
  const omittedCount = numbers.length - MAX_LISTED_NUMBER_COUNT;
  const list = numbers.slice(0, MAX_LISTED_NUMBER_COUNT).join(', ');
  return omittedCount > 0 ? `${list} y ${formatInteger(omittedCount)} más` : list;
}

/** Formats the ID of a target where the ID means something to a reader. */
const TARGET_FORMATTERS = {
  discountCodes: (code) => code,
  rates: (isoDate) => formatNumericDate(getCaracasDayStart(isoDate)),
  topupOperators: (operatorId) => OPERATOR_NAMES[operatorId],
};

/** `(value, collectionName) => text` for each key of `details` that is shown, in display order. */
const DETAIL_FORMATTERS = {
  number: String,
  numbers: formatReportNumbers,
  name: String,
  title: String,
  field: (field) => REVEALED_FIELD_LABELS[field],
  fromStatus: (status, collectionName) =>
    `Antes: ${STATUSES_BY_COLLECTION[collectionName][status].label}`,
  toStatus: (status, collectionName) =>
    `Después: ${STATUSES_BY_COLLECTION[collectionName][status].label}`,
  fromRoles: (roles) => `Antes: ${formatRoles(roles)}`,
  toRoles: (roles) => `Después: ${formatRoles(roles)}`,
  priceUsdCents: formatUsd,
  discountPct: (percentage) => percentage > 0 && `${percentage}% de descuento`,
  pctOff: (percentage) => `${percentage}% de descuento`,
  amountOffUsdCents: (cents) => `${formatUsd(cents)} de descuento`,
  stockDelta: (delta) => delta !== 0 && `Existencia: ${formatSigned(delta, formatInteger)}`,
  active: (isActive) => (isActive ? 'Activo' : 'Inactivo'),
  status: (status) => PUBLICATION_STATUSES[status]?.label,
  usdToVes: formatRate,
  amountsVesCents: (amounts) => amounts.map((cents) => formatShortVes(cents)).join(', '),
  zoneCount: (count) => `Zonas: ${formatInteger(count)}`,
  rowCount: (count) => `Reportes: ${formatInteger(count)}`,
  text: quoteText,
  note: quoteText,
};

/** Returns a line of Spanish text that says what an audit record touched. It can be empty. */
export function describeAuditDetails({ targetPath, details }) {
  const [collectionName, targetId] = targetPath.split('/');
  const detailTexts = Object.entries(DETAIL_FORMATTERS)
    .filter(([key]) => details[key] !== undefined && details[key] !== null)
    .map(([key, formatDetail]) => formatDetail(details[key], collectionName));
  return [TARGET_FORMATTERS[collectionName]?.(targetId), ...detailTexts]
    .filter(Boolean)
    .join(' · ');
}
