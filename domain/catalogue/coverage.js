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

export const saveCoverageSchema = z.object({
  requestId: idSchema,
  parishIds: z.array(z.enum(CARACAS_ZONES.map(({ id }) => id))).max(CARACAS_ZONES.length),
});

/** `coverage` is the document at COVERAGE_PATH, or null when it does not exist. */
export function listCoverageZones(coverage) {
  return CARACAS_ZONES.filter(({ id }) => !coverage || coverage.parishIds.includes(id));
}

export function isZoneCovered(coverage, parishId) {
  return listCoverageZones(coverage).some(({ id }) => id === parishId);
}

/** Finds covered zones by parish or neighbourhood name. See `searchParishes` for the result. */
export function searchCoverageZones(coverage, query) {
  const coveredIds = new Set(listCoverageZones(coverage).map(({ id }) => id));
  return searchParishes(query).filter(({ id }) => coveredIds.has(id));
}
