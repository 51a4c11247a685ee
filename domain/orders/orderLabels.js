import { getParish } from '../areas/index.js';
import { formatLongDate } from '../formats/index.js';
import { getCaracasDayStart } from '../time/index.js';

/** "Pedido 7K4M-92" */
export function formatOrderTitle({ number }) {
  return `Pedido ${number}`;
}

/** "Café molido" or "Café molido y 2 más", whose suffix does not break across lines. */
export function formatItemNames({ items: [firstItem, ...otherItems] }) {
  return otherItems.length > 0
    ? `${firstItem.name} y\u00a0${otherItems.length}\u00a0más`
    : firstItem.name;
}

/** "8 de febrero" */
export function formatDueDate({ dueDate }, now) {
  return formatLongDate(getCaracasDayStart(dueDate), now);
}

/** "Los Palos Grandes, Chacao", or "Petare, Sucre" without a neighbourhood. */
export function formatZone({ zone, neighbourhood }) {
  const { name, municipalityName } = getParish(zone);
  const names = neighbourhood ? [neighbourhood, name] : [name, municipalityName];
  return [...new Set(names)].join(', ');
}

/** "Sector A3, fila 4, asiento 13" */
export function formatSeat({ sector, row, seat }) {
  return `Sector ${sector}, fila ${row}, asiento ${seat}`;
}

/**
 * Returns `{ fulfilment, title, subtitle }` for each destination of an order. A delivery that
 * includes a service also has that service's store.
 */
export function listDestinations(order) {
  const stores = order.stores.map(({ merchantName, name, address }) => ({
    fulfilment: 'pickup',
    title: `${merchantName}, ${name}`,
    subtitle: address,
  }));
  const { fulfilment, address, stadiumSeat, gameName } = order;
  if (fulfilment === 'pickup') return stores;
  if (fulfilment === 'delivery') {
    return [{ fulfilment, title: formatZone(order), subtitle: address }, ...stores];
  }
  // Deleting an account erases the seat.
  const title = stadiumSeat ? formatSeat(stadiumSeat) : 'Asiento del estadio';
  return [{ fulfilment, title, subtitle: gameName }];
}
