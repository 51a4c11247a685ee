export const CARACAS_MUNICIPALITY_IDS = [
  'VE-A_libertador',
  'VE-M_baruta',
  'VE-M_chacao',
  'VE-M_el-hatillo',
  'VE-M_sucre',
];

/** Neighbourhood names that people use in place of the parish name, by parish ID. */
export const NEIGHBOURHOODS_BY_PARISH_ID = {
  'VE-A_libertador_catedral': ['Capitolio', 'El Silencio', 'La Hoyada'],
  'VE-A_libertador_el-recreo': [
    'Sabana Grande',
    'Plaza Venezuela',
    'La Florida',
    'La Campiña',
    'Los Caobos',
    'Bello Monte',
  ],
  'VE-A_libertador_san-pedro': ['Los Chaguaramos', 'Santa Mónica', 'Las Acacias'],
  'VE-A_libertador_sucre': ['Catia', 'Propatria', 'Pérez Bonalde', 'Los Magallanes'],
  'VE-A_libertador_la-vega': ['Montalbán'],
  'VE-A_libertador_coche': ['La Rinconada'],
  'VE-A_libertador_antimano': ['La Yaguara', 'Mamera'],
  'VE-A_libertador_san-agustin': ['Parque Central'],
  'VE-M_chacao_chacao': [
    'Altamira',
    'Los Palos Grandes',
    'La Castellana',
    'El Rosal',
    'Campo Alegre',
    'Chacaíto',
  ],
  'VE-M_baruta_baruta': [
    'Las Mercedes',
    'La Trinidad',
    'Prados del Este',
    'Santa Fe',
    'Cumbres de Curumo',
  ],
  'VE-M_baruta_el-cafetal': ['Chuao', 'Caurimare', 'Santa Paula', 'San Luis'],
  'VE-M_el-hatillo_el-hatillo': ['La Lagunita', 'La Boyera', 'Los Naranjos'],
  'VE-M_sucre_leoncio-martinez': [
    'Los Dos Caminos',
    'Los Ruices',
    'Sebucán',
    'Los Chorros',
    'Boleíta',
  ],
  'VE-M_sucre_petare': ['La Urbina', 'Palo Verde', 'El Llanito', 'Terrazas del Ávila'],
};
