import { createPrefixSearch } from '../text/index.js';

const OTHER_PEOPLE_NAME = 'Otro';

// The eleven most numerous peoples come first; the rest are alphabetical.
export const INDIGENOUS_PEOPLE_NAMES = [
  'Wayuu',
  'Warao',
  'Kariña',
  'Pemón',
  'Jivi',
  'Cumanagoto',
  'Añú',
  'Uwottüja',
  'Chaima',
  'Yukpa',
  'Yanomami',
  'Akawayo',
  'Amorúa',
  'Arawak',
  'Arutani',
  'Ayamán',
  'Baniva',
  'Baré',
  'Barí',
  'Caquetío',
  "E'ñepá",
  'Gayón',
  'Guanono',
  'Hoti',
  'Inga',
  'Japreria',
  'Jirajara',
  'Kubeo',
  'Kuiva',
  'Kurripako',
  'Mako',
  'Makushi',
  'Ñengatú',
  'Piapoko',
  'Píritu',
  'Puinave',
  'Pumé',
  'Sáliva',
  'Sánema',
  'Sapé',
  'Timoto-cuica',
  'Waikerí',
  'Wanai',
  'Wapishana',
  'Warekena',
  'Yavarana',
  "Ye'kuana",
  OTHER_PEOPLE_NAME,
];

const ALIASES_BY_NAME = {
  Wayuu: 'guajiro',
  Pemón: 'arekuna, kamarakoto, taurepán',
  Jivi: 'guajibo',
  Añú: 'paraujano',
  Uwottüja: 'piaroa',
  Arawak: 'lokono',
  "E'ñepá": 'panare',
  Ñengatú: 'yeral',
  Pumé: 'yaruro',
  Wanai: 'mapoyo',
  "Ye'kuana": 'makiritare',
};

const searchPeopleEntries = createPrefixSearch(() =>
  INDIGENOUS_PEOPLE_NAMES.map((name) => {
    const aliases = ALIASES_BY_NAME[name];
    return { name, context: aliases, value: { name, aliases } };
  }),
);

/** Finds peoples by name or alias. "Otro" is the result when nothing else matches. */
export function searchIndigenousPeoples(query) {
  const peoples = searchPeopleEntries(query);
  return peoples.length > 0 ? peoples : [{ name: OTHER_PEOPLE_NAME }];
}
