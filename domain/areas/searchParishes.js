import { createPrefixSearch } from '../text/index.js';
import { listMunicipalities, listParishes, STATES } from './administrativeAreas.js';
import { CARACAS_MUNICIPALITY_IDS, NEIGHBOURHOODS_BY_PARISH_ID } from './neighbourhoods.js';

// Cities whose name is neither a municipality nor a parish.
const CITIES_BY_MUNICIPALITY_ID = {
  ...Object.fromEntries(CARACAS_MUNICIPALITY_IDS.map((id) => [id, 'Caracas'])),
  'VE-B_bolivar': 'Barcelona',
  'VE-B_simon-rodriguez': 'El Tigre',
  'VE-D_girardot': 'Maracay',
  'VE-D_jose-felix-ribas': 'La Victoria',
  'VE-F_caroni': 'Ciudad Guayana, Puerto Ordaz, San Félix',
  'VE-F_gran-sabana': 'Santa Elena de Uairén',
  'VE-F_heres': 'Ciudad Bolívar',
  'VE-F_piar': 'Upata',
  'VE-I_carirubana': 'Punto Fijo',
  'VE-I_miranda': 'Coro',
  'VE-K_iribarren': 'Barquisimeto',
  'VE-K_torres': 'Carora',
  'VE-L_alberto-adriani': 'El Vigía',
  'VE-R_bermudez': 'Carúpano',
  'VE-R_sucre': 'Cumaná',
  'VE-V_lagunillas': 'Ciudad Ojeda',
  'VE-W_dependencias-federales': 'Los Roques',
  'VE-Z_atures': 'Puerto Ayacucho',
};

function listSearchEntries(parish) {
  const city = CITIES_BY_MUNICIPALITY_ID[parish.municipalityId] ?? '';
  const context = `parroquia ${parish.name} municipio ${parish.municipalityName} estado ${parish.stateName} ${city}`;
  return [null, ...(NEIGHBOURHOODS_BY_PARISH_ID[parish.id] ?? [])].map((neighbourhood) => ({
    name: neighbourhood ?? parish.name,
    context,
    value: { ...parish, neighbourhood },
  }));
}

const searchParishEntries = createPrefixSearch(() =>
  STATES.flatMap(({ id }) => listMunicipalities(id))
    .flatMap(listParishes)
    .flatMap(listSearchEntries),
);

/**
 * Finds parishes by parish, neighbourhood, city, municipality or state name. Each parish appears
 * once; its `neighbourhood` is set when that name was the best match. Parishes of
 * `preferredStateId` come first.
 */
export function searchParishes(query, preferredStateId) {
  const parishesById = new Map();
  for (const parish of searchParishEntries(query)) {
    if (!parishesById.has(parish.id)) parishesById.set(parish.id, parish);
  }
  const getRank = ({ stateId }) => (stateId === preferredStateId ? 0 : 1);
  return [...parishesById.values()].sort((first, second) => getRank(first) - getRank(second));
}
