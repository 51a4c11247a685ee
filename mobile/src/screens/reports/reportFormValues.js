import { getSubcategory, listReportCategories } from '@mapire/domain/reports';

const EMPTY_VALUES = {
  category: null,
  subcategory: null,
  problemType: null,
  mode: 'own',
  affectedName: '',
  affectedId: '',
  communityName: '',
  affectedCount: '',
  description: '',
  parishId: null,
  metroStation: null,
  address: '',
  lat: null,
  lng: null,
  accuracyMeters: null,
  photoNames: [],
  followUpOf: null,
};

/** `category` and `subcategory` can come from a link, so each is kept only when it is valid. */
export function buildNewValues(
  { category, subcategory },
  profile,
  { lastLocation, chosenParishId },
) {
  const isCategoryAllowed = listReportCategories(profile).some(({ id }) => id === category);
  return {
    ...EMPTY_VALUES,
    category: isCategoryAllowed ? category : null,
    subcategory:
      isCategoryAllowed && getSubcategory({ category, subcategory }) ? subcategory : null,
    communityName: profile.community ?? '',
    parishId: lastLocation?.parishId ?? chosenParishId,
    address: lastLocation?.address ?? '',
  };
}

/** Copies what the user wrote in `report`. Its photos stay with it, since they predate the repair. */
export function buildFollowUpValues(report) {
  const entries = Object.entries(EMPTY_VALUES).map(([name, emptyValue]) => [
    name,
    report[name] ?? emptyValue,
  ]);
  return { ...Object.fromEntries(entries), followUpOf: { id: report.id, number: report.number } };
}
