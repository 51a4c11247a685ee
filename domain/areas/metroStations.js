import { createPrefixSearch } from '../text/index.js';

const STATION_NAMES_BY_LINE = {
  1: [
    'Propatria',
    'Pérez Bonalde',
    'Plaza Sucre',
    'Gato Negro',
    'Agua Salud',
    'Caño Amarillo',
    'Capitolio',
    'La Hoyada',
    'Parque Carabobo',
    'Bellas Artes',
    'Colegio de Ingenieros',
    'Plaza Venezuela',
    'Sabana Grande',
    'Chacaíto',
    'Chacao',
    'Altamira',
    'Miranda (Parque del Este)',
    'Los Dos Caminos',
    'Los Cortijos',
    'La California',
    'Petare',
    'Palo Verde',
  ],
  2: [
    'El Silencio',
    'Capuchinos',
    'Maternidad',
    'Artigas',
    'La Paz',
    'La Yaguara',
    'Carapita',
    'Antímano',
    'Mamera',
    'Caricuao',
    'Zoológico',
    'Ruiz Pineda',
    'Las Adjuntas',
  ],
  3: [
    'Plaza Venezuela',
    'Ciudad Universitaria',
    'Los Símbolos',
    'La Bandera',
    'El Valle',
    'Los Jardines',
    'Coche',
    'Mercado',
    'La Rinconada',
  ],
  4: ['Capuchinos', 'Teatros', 'Nuevo Circo', 'Parque Central', 'Zona Rental'],
  5: ['Zona Rental', 'Bello Monte'],
};

export const METRO_STATION_NAMES = [...new Set(Object.values(STATION_NAMES_BY_LINE).flat())];

function listLines(stationName) {
  return Object.keys(STATION_NAMES_BY_LINE).filter((line) =>
    STATION_NAMES_BY_LINE[line].includes(stationName),
  );
}

export const searchMetroStations = createPrefixSearch(() =>
  METRO_STATION_NAMES.map((name) => ({
    name,
    context: 'estación',
    value: { name, lines: listLines(name) },
  })),
);
