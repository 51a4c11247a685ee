import { createPrefixSearch, tokenizeText } from '../text/index.js';
import { ADMINISTRATIVE_AREA_DATA } from './administrativeAreaData.js';

// IDs nest: state "VE-M", municipality "VE-M_sucre", parish "VE-M_sucre_petare".
function buildAreaId(parentId, name) {
  return `${parentId}_${tokenizeText(name).join('-')}`;
}

export const STATES = ADMINISTRATIVE_AREA_DATA.map(({ id, name }) => ({ id, name }));

export function getState(stateId) {
  return STATES.find(({ id }) => id === stateId) ?? null;
}

export const STATE_ALIASES = {
  'VE-A': 'Caracas',
  'VE-O': 'Margarita',
  'VE-W': 'Los Roques',
  'VE-X': 'Vargas',
};

export const searchStates = createPrefixSearch(() =>
  STATES.map((state) => ({ name: state.name, context: STATE_ALIASES[state.id], value: state })),
);

export function listMunicipalities(stateId) {
  const state = ADMINISTRATIVE_AREA_DATA.find(({ id }) => id === stateId);
  return Object.entries(state?.municipalities ?? {}).map(([name, parishNames]) => ({
    id: buildAreaId(stateId, name),
    name,
    stateId,
    parishNames,
  }));
}

export function listParishes(municipality) {
  return municipality.parishNames.map((name) => ({
    id: buildAreaId(municipality.id, name),
    name,
    municipalityId: municipality.id,
    municipalityName: municipality.name,
    stateId: municipality.stateId,
    stateName: getState(municipality.stateId).name,
  }));
}

/** Returns the parish with its municipality and state, or null for an unknown `parishId`. */
export function getParish(parishId) {
  const [stateId] = parishId.split('_');
  const municipality = listMunicipalities(stateId).find(({ id }) => parishId.startsWith(`${id}_`));
  if (!municipality) return null;
  return listParishes(municipality).find(({ id }) => id === parishId) ?? null;
}

/** "Petare, Sucre", or "Chacao" for a parish that has the name of its municipality. */
export function formatShortParish(parishId) {
  const { name, municipalityName } = getParish(parishId);
  return name === municipalityName ? name : `${name}, ${municipalityName}`;
}

/** "Petare, Sucre, Miranda". Many areas share a name, so the parents are shown. */
export function formatParish(parishId) {
  return `${formatShortParish(parishId)}, ${getParish(parishId).stateName}`;
}
