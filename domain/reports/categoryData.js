// `icon` is an Ionicons name and `tone` a theme tone. `openingSentence` starts the description.
// A subcategory or problem type inherits `icon`, `tone` and `isUrgent` from its parent.

function defineProblem(id, label, openingSentence, overrides) {
  return { id, label, openingSentence, ...overrides };
}

const URGENT = { isUrgent: true };

const SERVICE_SUBCATEGORIES = [
  {
    id: 'water',
    label: 'Agua',
    icon: 'water',
    tone: 'info',
    problemTypes: [
      defineProblem('no_water', 'Sin agua', 'No llega agua a mi sector.'),
      defineProblem('broken_pipe', 'Tubería rota', 'Hay un bote de agua por una tubería rota.'),
      defineProblem('turbid_water', 'Agua turbia', 'El agua está llegando turbia.'),
      defineProblem('sewage', 'Aguas negras', 'Hay un desborde de aguas negras.'),
      defineProblem('low_pressure', 'Baja presión', 'El agua llega con muy poca presión.'),
    ],
  },
  {
    id: 'electricity',
    label: 'Electricidad',
    icon: 'flash',
    tone: 'warning',
    problemTypes: [
      defineProblem('blackout', 'Apagón', 'Se fue la luz en mi sector.'),
      defineProblem('voltage_drops', 'Bajones', 'Hay bajones de luz a cada rato.'),
      defineProblem('transformer', 'Transformador', 'El transformador del sector está dañado.'),
      defineProblem('fallen_line', 'Cable o poste caído', 'Hay un cable o un poste caído.', URGENT),
      defineProblem('street_lighting', 'Alumbrado', 'El alumbrado de la calle no funciona.'),
    ],
  },
  {
    id: 'gas',
    label: 'Gas',
    icon: 'flame',
    tone: 'orange',
    problemTypes: [
      defineProblem('no_cylinder', 'No llega la bombona', 'No ha llegado la bombona a mi sector.'),
      defineProblem('gas_leak', 'Fuga de gas', 'Huele a gas y parece una fuga.', URGENT),
      defineProblem('damaged_cylinder', 'Cilindro dañado', 'Recibí un cilindro en mal estado.'),
      defineProblem('piped_gas', 'Gas directo', 'No está llegando el gas directo.'),
    ],
  },
  {
    id: 'telecommunications',
    label: 'Telecomunicaciones',
    icon: 'wifi',
    tone: 'primary',
    problemTypes: [
      defineProblem('no_internet', 'Sin internet', 'Estamos sin servicio de internet.'),
      defineProblem('no_dial_tone', 'Sin tono', 'El teléfono fijo no tiene tono.'),
      defineProblem('no_signal', 'Sin señal', 'No hay señal de celular en mi sector.'),
      defineProblem('cut_cable', 'Cable cortado', 'Hay un cable de telefonía cortado.'),
    ],
  },
];

export const CATEGORY_DATA = [
  {
    id: 'services',
    label: 'Servicios',
    summary: 'Agua, luz, gas, internet y teléfono',
    icon: 'construct',
    tone: 'info',
    subcategories: SERVICE_SUBCATEGORIES,
  },
  {
    id: 'social',
    label: 'Social',
    summary: 'Salud, escuela, vivienda y ayudas',
    icon: 'heart',
    tone: 'primary',
    subcategories: [
      defineProblem('medicines', 'Medicamentos', 'Necesito un medicamento que no consigo.', {
        icon: 'medkit',
      }),
      defineProblem('health_centre', 'Centro de salud', 'El centro de salud necesita atención.', {
        icon: 'business',
      }),
      defineProblem('assistive_device', 'Ayuda técnica', 'Necesito una ayuda técnica.', {
        icon: 'body',
      }),
      defineProblem('school', 'Escuela', 'La escuela necesita atención.', { icon: 'school' }),
      defineProblem('housing', 'Vivienda', 'La vivienda necesita reparaciones.', { icon: 'home' }),
      defineProblem('elderly_care', 'Adulto mayor', 'Un adulto mayor necesita atención.', {
        icon: 'people',
      }),
    ],
  },
  {
    id: 'metro',
    label: 'Metro',
    summary: 'Trenes y estaciones de Caracas',
    icon: 'subway',
    tone: 'pink',
    subcategories: [
      defineProblem('delay', 'Retraso', 'Los trenes tienen mucho retraso.'),
      defineProblem('escalator', 'Escalera o ascensor', 'La escalera o el ascensor no funciona.', {
        icon: 'swap-vertical',
      }),
      defineProblem(
        'air_conditioning',
        'Aire acondicionado',
        'El aire acondicionado no funciona.',
        { icon: 'snow' },
      ),
      defineProblem('turnstile', 'Torniquete o tarjeta', 'El torniquete no lee la tarjeta.', {
        icon: 'card',
      }),
      defineProblem('lighting', 'Iluminación', 'Falta iluminación en la estación.', {
        icon: 'bulb',
      }),
      defineProblem('cleaning', 'Limpieza', 'La estación necesita limpieza.', { icon: 'trash' }),
    ],
  },
  {
    id: 'natural_disaster',
    label: 'Desastres naturales',
    summary: 'Lluvias, derrumbes, sismos y fuego',
    icon: 'rainy',
    tone: 'neutral',
    isUrgent: true,
    subcategories: [
      defineProblem('flood', 'Inundación', 'El sector se está inundando.'),
      defineProblem('landslide', 'Deslizamiento', 'Hubo un deslizamiento de tierra.', {
        icon: 'trending-down',
      }),
      defineProblem('earthquake_damage', 'Daño por sismo', 'El sismo dejó daños en el sector.', {
        icon: 'pulse',
      }),
      defineProblem('wildfire', 'Incendio forestal', 'Hay un incendio de vegetación.', {
        icon: 'flame',
      }),
      defineProblem('fallen_tree', 'Árbol caído', 'Se cayó un árbol en el sector.', {
        icon: 'leaf',
      }),
    ],
  },
  {
    id: 'indigenous',
    label: 'Pueblos indígenas',
    summary: 'Salud, transporte y territorio',
    icon: 'leaf',
    tone: 'success',
    subcategories: [
      defineProblem('health', 'Salud', 'La comunidad necesita atención médica.', {
        icon: 'medkit',
      }),
      defineProblem('river_ambulance', 'Ambulancia fluvial', 'Necesitamos un traslado por río.', {
        ...URGENT,
        icon: 'help-buoy',
      }),
      defineProblem('river_transport', 'Transporte fluvial', 'No tenemos transporte fluvial.', {
        icon: 'boat',
      }),
      defineProblem('drinking_water', 'Agua potable', 'La comunidad no tiene agua potable.', {
        icon: 'water',
      }),
      defineProblem(
        'land_demarcation',
        'Demarcación de tierras',
        'Pedimos demarcar el territorio.',
        { icon: 'map' },
      ),
      defineProblem('pollution', 'Contaminación y minería', 'Hay contaminación en el territorio.', {
        icon: 'warning',
      }),
      defineProblem(
        'education',
        'Educación intercultural',
        'Necesitamos educación intercultural.',
        { icon: 'school' },
      ),
      defineProblem(
        'identity_documents',
        'Documentos de identidad',
        'Necesitamos sacar documentos.',
        { icon: 'id-card' },
      ),
      defineProblem('food', 'Alimentación', 'La comunidad necesita alimentos.', {
        icon: 'restaurant',
      }),
    ],
  },
];
