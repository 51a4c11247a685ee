import { z } from 'zod';
import {
  CARACAS_MUNICIPALITY_IDS,
  listMunicipalities,
  listParishes,
  NEIGHBOURHOODS_BY_PARISH_ID,
  searchParishes,
} from '../areas/index.js';
import { idSchema } from '../schemas/index.js';

/** The document `{ parishIds }`. Until staff first save it, every zone of Caracas is covered. */
export const COVERAGE_PATH = 'coverage/caracas';

/** A delivery zone is a parish, with the neighbourhood names that people know it by. */
export const CARACAS_ZONES = ['VE-A', 'VE-M']
  .flatMap(listMunicipalities)
  .filter(({ id }) => CARACAS_MUNICIPALITY_IDS.includes(id))
  .flatMap(listParishes)
  .map((parish) => ({ ...parish, neighbourhoods: NEIGHBOURHOODS_BY_PARISH_ID[parish.id] ?? [] }));

const ZONE_IDS = CARACAS_ZONES.map(({ id }) => id);
const zoneIdsSchema = z.array(z.enum(ZONE_IDS)).max(ZONE_IDS.length);

export const saveCoverageSchema = z.object({
  requestId: idSchema,
  addedParishIds: zoneIdsSchema,
  removedParishIds: zoneIdsSchema,
});

/** `coverage` is the document at COVERAGE_PATH, or null when it does not exist. */
export function listCoverageZones(coverage) {
  return CARACAS_ZONES.filter(({ id }) => !coverage || coverage.parishIds.includes(id));
}

export function isZoneCovered(coverage, parishId) {
  return listCoverageZones(coverage).some(({ id }) => id === parishId);
}

/** Returns the changes that turn `coverage` into the list `parishIds`. */
export function diffCoverage(coverage, parishIds) {
  const coveredIds = coverage?.parishIds ?? ZONE_IDS;
  return {
    addedParishIds: parishIds.filter((id) => !coveredIds.includes(id)),
    removedParishIds: coveredIds.filter((id) => !parishIds.includes(id)),
  };
}

/** Returns the `parishIds` of `coverage` after the changes. */
export function applyCoverageChanges(coverage, { addedParishIds, removedParishIds }) {
  const parishIds = new Set([...(coverage?.parishIds ?? ZONE_IDS), ...addedParishIds]);
  return [...parishIds].filter((id) => !removedParishIds.includes(id));
}

/** Finds covered zones by parish or neighbourhood name. See `searchParishes` for the result. */
export function searchCoverageZones(coverage, query) {
  const coveredIds = new Set(listCoverageZones(coverage).map(({ id }) => id));
  return searchParishes(query).filter(({ id }) => coveredIds.has(id));
}
