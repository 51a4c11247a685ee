// Invented reports. `subject` is "category/subcategory/problemType", and each entry of `history`
// is [hours after filing, status, note].
const PETARE = { parishId: 'VE-M_sucre_petare', address: 'Calle El Carmen, frente a la panadería' };

export const REPORT_DATA = [
  {
    id: 'no-water',
    owner: 'citizen',
    ageHours: 2.5,
    subject: 'services/water/no_water',
    values: {
      ...PETARE,
      lat: 10.4762,
      lng: -66.8079,
      accuracyMeters: 12,
      description:
        'Llevamos cuatro días sin agua en todo el edificio y en las casas de la calle El Carmen.',
    },
    photos: [
      ['potable-water', 'info'],
      ['houses', 'success'],
    ],
    history: [
      [0.5, 'in_review'],
      [1.7, 'in_progress', 'La cuadrilla llega hoy en la tarde.'],
    ],
  },
  {
    id: 'street-lighting',
    owner: 'citizen',
    ageHours: 7,
    subject: 'services/electricity/street_lighting',
    values: {
      ...PETARE,
      description: 'Los tres postes de la cuadra están apagados y de noche no se ve nada.',
    },
  },
  {
    id: 'escalator',
    owner: 'citizen',
    ageHours: 30,
    subject: 'metro/escalator',
    values: {
      metroStation: 'Chacaíto',
      description: 'La escalera mecánica de la salida norte tiene dos semanas parada.',
    },
    history: [[3, 'in_review']],
  },
  {
    id: 'no-cylinder',
    owner: 'citizen',
    ageHours: 290,
    subject: 'services/gas/no_cylinder',
    values: {
      ...PETARE,
      description: 'El camión del gas no pasa por el sector desde hace más de un mes.',
    },
    history: [
      [2, 'in_review'],
      [20, 'in_progress', 'El camión sale el jueves.'],
      [70, 'resolved', 'Se entregaron 120 bombonas en el sector.'],
    ],
  },
  {
    id: 'no-dial-tone',
    owner: 'citizen',
    ageHours: 500,
    subject: 'services/telecommunications/no_dial_tone',
    values: {
      ...PETARE,
      description: 'El teléfono fijo de la casa no tiene tono desde el aguacero.',
    },
    history: [
      [
        26,
        'rejected',
        'La línea llega bien al edificio. La falla está en el cableado interno y le toca al condominio.',
      ],
    ],
  },
  {
    id: 'voltage-drops',
    owner: 'citizen',
    ageHours: 620,
    subject: 'services/electricity/voltage_drops',
    values: { ...PETARE, description: 'Hay bajones de luz a cada rato desde esta mañana.' },
    history: [[1, 'withdrawn']],
  },
  {
    id: 'gas-leak',
    owner: 'neighbour',
    ageHours: 0.1,
    subject: 'services/gas/gas_leak',
    values: {
      parishId: 'VE-A_libertador_el-valle',
      address: 'Residencias Longaray, torre B',
      description: 'Huele muy fuerte a gas en la planta baja, junto a los medidores.',
    },
  },
  {
    id: 'landslide',
    owner: 'neighbour',
    ageHours: 50,
    subject: 'natural_disaster/landslide',
    values: {
      parishId: 'VE-A_libertador_antimano',
      address: 'Subida de Santa Ana, escalera 4',
      description: 'Se vino abajo parte del cerro y tapó la única escalera de acceso.',
    },
    photos: [['construction', 'warning']],
    history: [[0.3, 'in_progress', 'Protección Civil está en el sitio.']],
  },
  {
    id: 'no-internet',
    owner: 'neighbour',
    ageHours: 9,
    subject: 'services/telecommunications/no_internet',
    values: {
      parishId: 'VE-M_chacao_chacao',
      address: 'Calle Páez, edificio Los Samanes',
      description: 'Todo el edificio está sin internet desde anoche.',
    },
  },
  {
    id: 'blackout',
    owner: 'neighbour',
    ageHours: 3,
    subject: 'services/electricity/blackout',
    values: {
      parishId: 'VE-K_iribarren_catedral',
      address: 'Carrera 19 con calle 24',
      description: 'Se fue la luz a las cinco de la mañana y no ha vuelto.',
    },
    history: [[0.7, 'in_review']],
  },
  {
    id: 'turbid-water',
    owner: 'neighbour',
    ageHours: 75,
    subject: 'services/water/turbid_water',
    values: {
      parishId: 'VE-G_valencia_san-blas',
      address: 'Detrás de la iglesia',
      description: 'El agua llega marrón y con mal olor; no sirve ni para lavar.',
    },
    history: [[5, 'in_progress', 'Tomamos muestras en la planta.']],
  },
  {
    id: 'river-ambulance',
    owner: 'indigenous',
    ageHours: 5,
    subject: 'indigenous/river_ambulance',
    values: {
      mode: 'collective',
      communityName: 'Nabasanuka',
      affectedCount: 60,
      parishId: 'VE-Y_antonio-diaz_curiapo',
      address: 'Muelle del ambulatorio',
      description: 'La lancha ambulancia no tiene motor y hay pacientes esperando traslado.',
    },
    history: [[1, 'in_review']],
  },
  {
    id: 'identity-documents',
    owner: 'indigenous',
    ageHours: 100,
    subject: 'indigenous/identity_documents',
    values: {
      mode: 'third_party',
      affectedName: 'Eusebio Rivero',
      parishId: 'VE-Y_antonio-diaz_manuel-renaud',
      address: 'Caño Winikina',
      description: 'El señor Eusebio nunca ha tenido cédula y la necesita para su pensión.',
    },
  },
];
