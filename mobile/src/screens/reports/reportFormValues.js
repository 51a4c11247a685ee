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

/** `savedValues` can come from a queued report, which keeps only the fields of its own mode. */
export function buildResumedValues(savedValues, { isIndigenous, community }) {
  return {
    ...savedValues,
    // The mode cannot be changed on screen once the indigenous profile has been removed.
    mode: isIndigenous ? savedValues.mode : 'own',
    affectedName: savedValues.affectedName ?? '',
    communityName: savedValues.communityName || (community ?? ''),
  };
}

/** Copies what the user wrote in `report`. Its photos stay with it. */
export function copyReportValues(report) {
  const entries = Object.entries(EMPTY_VALUES).map(([name, emptyValue]) => [
    name,
    report[name] ?? emptyValue,
  ]);
  return { ...Object.fromEntries(entries), followUpOf: null };
}

export function buildFollowUpValues(report) {
  return { ...copyReportValues(report), followUpOf: { id: report.id, number: report.number } };
}
