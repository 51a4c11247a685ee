import { createPrefixSearch, tokenizeText } from '../text/index.js';
import { listMunicipalities, listParishes, STATE_ALIASES, STATES } from './administrativeAreas.js';
import { CARACAS_MUNICIPALITY_IDS, NEIGHBOURHOODS_BY_PARISH_ID } from './neighbourhoods.js';
import { CITIES_BY_MUNICIPALITY_ID, TOWNS_BY_PARISH_ID } from './townData.js';

// Every entry accepts these, so that "sector Catia" and "San Fernando de Apure" still match.
const FILLER_WORDS =
  'parroquia municipio estado edo sector barrio urbanización de del el la los las';

const ABBREVIATIONS = new Map([
  ['cd', 'ciudad'],
  ['pto', 'puerto'],
  ['sta', 'santa'],
  ['sto', 'santo'],
]);

function getCityName(municipalityId) {
  return CARACAS_MUNICIPALITY_IDS.includes(municipalityId)
    ? 'Caracas'
    : CITIES_BY_MUNICIPALITY_ID[municipalityId];
}

function listSearchEntries(parish) {
  const context = [
    FILLER_WORDS,
    parish.name,
    parish.municipalityName,
    parish.stateName,
    STATE_ALIASES[parish.stateId],
    getCityName(parish.municipalityId),
  ].join(' ');
  const town = TOWNS_BY_PARISH_ID[parish.id] ?? null;
  const neighbourhoods = NEIGHBOURHOODS_BY_PARISH_ID[parish.id] ?? [];
  const buildEntry = (name, neighbourhood) => ({
    name,
    context,
    value: { ...parish, town, neighbourhood },
  });
  return [
    ...[parish.name, town].filter(Boolean).map((name) => buildEntry(name, null)),
    ...neighbourhoods.map((name) => buildEntry(name, name)),
  ];
}

const searchParishEntries = createPrefixSearch(() =>
  STATES.flatMap(({ id }) => listMunicipalities(id))
    .flatMap(listParishes)
    .flatMap(listSearchEntries),
);

function expandAbbreviations(query) {
  return tokenizeText(query)
    .map((word) => ABBREVIATIONS.get(word) ?? word)
    .join(' ');
}

/**
 * Finds parishes by parish, neighbourhood, town, municipality or state name. Each parish appears
 * once; its `neighbourhood` is set when that name was the best match. Parishes of
 * `preferredStateId` come first.
 */
export function searchParishes(query, preferredStateId) {
  const parishesById = new Map();
  for (const parish of searchParishEntries(expandAbbreviations(query))) {
    if (!parishesById.has(parish.id)) parishesById.set(parish.id, parish);
  }
  const getRank = ({ stateId }) => (stateId === preferredStateId ? 0 : 1);
  return [...parishesById.values()].sort((first, second) => getRank(first) - getRank(second));
}
