// Invented neighbours and their reports. `subject` and `history` are as in reportData.js.

export const NEIGHBOUR_NAMES = [
  'Yorman Blanco',
  'Daniela Urbina',
  'José Gregorio Mata',
  'Maritza Colmenares',
  'Wilmer Castillo',
  'Andreína Salazar',
  'Pedro Istúriz',
  'Yusmary Quintero',
  'Rafael Marcano',
  'Gladys Ochoa',
  'Jesús Villarroel',
  'Oriana Briceño',
  'Edgar Chirinos',
  'Nohelia Zambrano',
];

/** Each of an outage's reports is by another neighbour, the oldest `ageHours` ago. */
export const OUTAGE_DATA = [
  {
    id: 'petare-water',
    subject: 'services/water/no_water',
    parishId: 'VE-M_sucre_petare',
    ageHours: 70,
    reportCount: 14,
    history: [[0.6, 'in_progress', 'Ya hay una cuadrilla buscando la avería.']],
    descriptions: [
      'No llega ni una gota desde el lunes y ya se nos vació el tanque.',
      'Toda la escalera está sin agua. Hay niños y dos adultos mayores.',
      'Seguimos sin agua y la cisterna no ha pasado por el sector.',
    ],
    notice:
      'Reparamos una tubería matriz en la avenida principal. El agua vuelve por sectores durante la noche.',
  },
  {
    id: 'catedral-blackout',
    subject: 'services/electricity/blackout',
    parishId: 'VE-K_iribarren_catedral',
    ageHours: 2.9,
    reportCount: 5,
    descriptions: [
      'Sonó una explosión en la subestación y quedamos sin luz.',
      'Todo el centro está a oscuras y los semáforos no funcionan.',
    ],
  },
];

const DESCRIPTIONS_BY_SUBJECT = {
  'services/water/broken_pipe': 'Hay un bote de agua en plena calle y ya abrió un hueco.',
  'services/electricity/transformer': 'El transformador de la esquina botó chispas y se apagó.',
  'services/gas/no_cylinder': 'Pagamos la bombona hace tres semanas y no ha llegado.',
  'services/telecommunications/no_internet':
    'La cuadra entera se quedó sin internet con la lluvia.',
  'social/medicines': 'En el ambulatorio no hay insulina desde el mes pasado.',
  'metro/delay': 'Los trenes pasan cada media hora y el andén está lleno.',
};
const [PIPE, TRANSFORMER, CYLINDER, INTERNET, MEDICINES, METRO] =
  Object.keys(DESCRIPTIONS_BY_SUBJECT);

const MARACAIBO = { parishId: 'VE-V_maracaibo_coquivacoa' };
const CATIA = { parishId: 'VE-A_libertador_sucre' };
const VALENCIA = { parishId: 'VE-G_valencia_miguel-pena' };
const MARACAY = { parishId: 'VE-D_girardot_las-delicias' };
const GUAYANA = { parishId: 'VE-F_caroni_unare' };

/** Rows of [hours ago, subject, area, hours to first response, hours to resolution, isFixed]. */
export const RESOLVED_REPORT_DATA = [
  [4, PIPE, CATIA, 0.4, 3.9],
  [14, TRANSFORMER, MARACAIBO, 0.6, 13.8, true],
  [27, METRO, { metroStation: 'Capitolio' }, 0.5, 6, true],
  [33, INTERNET, VALENCIA, 0.9, 32.7],
  [40, PIPE, MARACAY, 0.7, 20, true],
  [53, TRANSFORMER, MARACAIBO, 1.1, 18, true],
  [62, MEDICINES, GUAYANA, 1.6, 44],
  [78, PIPE, CATIA, 0.8, 26, false],
  [84, CYLINDER, VALENCIA, 1.2, 52, true],
  [97, TRANSFORMER, MARACAIBO, 1.5, 22, true],
  [104, METRO, { metroStation: 'Petare' }, 1.3, 9],
  [110, INTERNET, CATIA, 2, 41, true],
  [127, PIPE, GUAYANA, 1.8, 30, true],
  [146, TRANSFORMER, MARACAIBO, 2.4, 28, true],
  [152, CYLINDER, MARACAY, 1.9, 66],
  [173, MEDICINES, CATIA, 2.6, 49, true],
  [196, PIPE, VALENCIA, 2.2, 35, true],
  [201, TRANSFORMER, MARACAIBO, 2.9, 24],
  [222, INTERNET, MARACAY, 3.1, 58, true],
  [245, METRO, { metroStation: 'La Bandera' }, 2.7, 12, true],
  [250, PIPE, CATIA, 3.4, 40],
  [268, CYLINDER, MARACAIBO, 3.2, 71, true],
  [312, MEDICINES, VALENCIA, 3.8, 55, true],
  [410, PIPE, GUAYANA, 4.5, 62, true],
  [560, TRANSFORMER, MARACAIBO, 5.2, 47],
].map(([ageHours, subject, area, responseHours, resolutionHours, isFixed]) => ({
  id: `resolved-${ageHours}`,
  ageHours,
  subject,
  values: {
    ...area,
    address: 'Avenida principal, junto a la escuela',
    description: DESCRIPTIONS_BY_SUBJECT[subject],
  },
  history: [
    [responseHours, 'in_review'],
    [resolutionHours, 'resolved', 'Atendimos la falla. Gracias por avisarnos.'],
  ],
  isFixed,
}));
