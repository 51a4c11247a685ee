// A lesson is `[title, durationSeconds]`, and its file is videos/<course ID>-<lesson number>.mp4.
// A media item's file is videos/<ID>.mp4. The pictures in the files are Fluent Emoji (MIT).

export const COURSE_DATA = [
  {
    id: 'home-electricity',
    ageDays: 3,
    picture: ['light-bulb', 'warning'],
    title: 'Electricidad básica del hogar',
    instructorName: 'Rafael Urbina',
    description:
      'Aprende a revisar tu tablero, cambiar un tomacorriente y proteger tus equipos de los bajones, con herramientas sencillas y sin correr riesgos.',
    priceUsdCents: 0,
    lessons: [
      ['Seguridad ante todo', 38],
      ['Conoce tu tablero', 52],
      ['Cómo usar un probador', 45],
      ['Cambia un tomacorriente', 58],
      ['Protege tus equipos de los bajones', 41],
    ],
  },
  {
    id: 'phone-repair',
    ageDays: 9,
    picture: ['mobile-phone', 'primary'],
    title: 'Reparación de celulares',
    instructorName: 'Andreína Salcedo',
    description:
      'Diagnostica y repara las fallas más comunes: pantalla, batería y pin de carga. Al terminar sabrás cuánto cobrar por tu trabajo.',
    priceUsdCents: 300,
    lessons: [
      ['Tu mesa de trabajo', 34],
      ['Diagnóstico en cinco pasos', 56],
      ['Cambio de pantalla', 59],
      ['Batería y pin de carga', 48],
      ['Cuánto cobrar', 37],
    ],
  },
  {
    id: 'urban-garden',
    ageDays: 20,
    picture: ['seedling', 'success'],
    title: 'Tu primer conuco urbano',
    instructorName: 'Carmen Guaregua',
    description:
      'Siembra ají dulce, cilantro y cebollín en un balcón o una platabanda, con envases reciclados y poca agua.',
    priceUsdCents: 0,
    lessons: [
      ['Elige el lugar', 32],
      ['Tierra y abono casero', 47],
      ['El semillero', 43],
      ['Riega con poca agua', 36],
    ],
  },
  {
    id: 'sewing',
    ageDays: 27,
    picture: ['sewing-needle', 'pink'],
    title: 'Costura para emprender',
    instructorName: 'Nélida Briceño',
    description:
      'Toma medidas, haz ruedos y cambia cierres: los arreglos que más se piden, para que empieces a ofrecerlos en tu comunidad.',
    priceUsdCents: 0,
    lessons: [
      ['Cómo tomar medidas', 40],
      ['Puntadas básicas', 51],
      ['Ruedos y cierres', 55],
      ['Tus primeros clientes', 33],
    ],
  },
  {
    id: 'home-baking',
    ageDays: 35,
    picture: ['baguette-bread', 'orange'],
    title: 'Panadería desde casa',
    instructorName: 'Joaquín de Freitas',
    description:
      'Haz pan canilla y pan campesino en el horno de tu casa, con cuatro ingredientes y sin amasadora.',
    priceUsdCents: 0,
    lessons: [
      ['Los ingredientes', 35],
      ['Pesar y medir', 42],
      ['La levadura', 39],
      ['El amasado', 57],
      ['Forma tu pan canilla', 49],
      ['El horneado', 44],
    ],
  },
  {
    id: 'small-business',
    ageDays: 48,
    picture: ['abacus', 'info'],
    title: 'Las cuentas de tu negocio',
    instructorName: 'Gabriela Montiel',
    description:
      'Calcula tus costos, fija precios y lleva la caja en bolívares y en dólares con un cuaderno y tu teléfono.',
    priceUsdCents: 500,
    lessons: [
      ['Calcula tus costos', 46],
      ['Ponle precio a lo que vendes', 53],
      ['La caja en dos monedas', 50],
    ],
  },
  {
    id: 'barbering',
    ageDays: 1,
    isPublished: false,
    picture: ['barber-pole', 'neutral'],
    title: 'Barbería desde cero',
    instructorName: 'Yorman Pacheco',
    description: 'Los cortes más pedidos, paso a paso, con máquina y tijera.',
    priceUsdCents: 400,
    lessons: [
      ['Herramientas e higiene', 31],
      ['El degradado', 54],
    ],
  },
];

export const ENROLMENT_DATA = [
  { login: 'citizen', courseId: 'urban-garden', ageDays: 6, completedCount: 4 },
  { login: 'citizen', courseId: 'home-baking', ageDays: 1, completedCount: 3 },
];

export const MEDIA_ITEM_DATA = [
  {
    id: 'orinoco-delta',
    ageDays: 2,
    picture: ['canoe', 'info'],
    type: 'documentary',
    durationSeconds: 70,
    title: 'Los caños del delta del Orinoco',
    description:
      'Navegamos en curiara desde Tucupita hasta Nabasanuka con una familia warao que conoce cada caño por su nombre.',
  },
  {
    id: 'weaving',
    ageDays: 4,
    picture: ['studio-microphone', 'primary'],
    type: 'interview',
    durationSeconds: 48,
    title: 'Tejer un mapire, paso a paso',
    description:
      'Eulalia Marcano teje palma desde los nueve años. Nos cuenta cómo nace un mapire y a quién le está enseñando.',
  },
  {
    id: 'baseball-night',
    ageDays: 7,
    picture: ['baseball', 'success'],
    type: 'event',
    durationSeconds: 95,
    title: 'Una noche de béisbol en Caracas',
    description: 'Nueve entradas vistas desde las gradas, entre tambores y tequeños.',
  },
  {
    id: 'macaws',
    ageDays: 11,
    picture: ['parrot', 'warning'],
    type: 'documentary',
    durationSeconds: 52,
    title: 'Las guacamayas de la ciudad',
    description: 'Cada tarde cruzan el valle y visitan los mismos balcones. ¿Cómo llegaron aquí?',
  },
  {
    id: 'cacao',
    ageDays: 16,
    picture: ['chocolate-bar', 'orange'],
    type: 'interview',
    durationSeconds: 44,
    title: 'Las manos del cacao de Chuao',
    description: 'Tres productoras explican por qué el grano todavía se seca frente a la iglesia.',
  },
  {
    id: 'drums',
    ageDays: 23,
    picture: ['long-drum', 'pink'],
    type: 'event',
    durationSeconds: 65,
    title: 'Tambores de Barlovento en vivo',
    description: 'Un repique en la plaza de Curiepe, de principio a fin.',
  },
  {
    id: 'catatumbo',
    ageDays: 30,
    picture: ['cloud-with-lightning', 'primary'],
    type: 'documentary',
    durationSeconds: 57,
    title: 'El relámpago del Catatumbo',
    description: 'Una noche en los palafitos del sur del lago, donde el cielo casi nunca se apaga.',
  },
  {
    id: 'andean-coffee',
    ageDays: 1,
    isPublished: false,
    picture: ['hot-beverage', 'orange'],
    type: 'documentary',
    durationSeconds: 40,
    title: 'El café de los Andes',
    description: 'De la mata a la taza con una cooperativa de Mérida.',
  },
];
