import { CATEGORY_DATA } from './categoryData.js';

function inheritFromParent({ icon, tone, isUrgent = false }, child) {
  return { icon, tone, isUrgent, ...child };
}

function buildSubcategory(category, subcategoryData) {
  const subcategory = inheritFromParent(category, subcategoryData);
  const problemTypes = subcategory.problemTypes ?? [];
  return {
    ...subcategory,
    problemTypes: problemTypes.map((type) => inheritFromParent(subcategory, type)),
  };
}

export const REPORT_CATEGORIES = CATEGORY_DATA.map((category) => ({
  ...category,
  subcategories: category.subcategories.map((data) => buildSubcategory(category, data)),
}));

export const REPORT_MODES = ['own', 'third_party', 'collective'];

export function requiresIndigenousProfile({ category, mode = 'own' }) {
  return category === 'indigenous' || mode !== 'own';
}

export function listReportCategories({ isIndigenous }) {
  return REPORT_CATEGORIES.filter(
    ({ id }) => isIndigenous || !requiresIndigenousProfile({ category: id }),
  );
}

export function getCategory({ category }) {
  return REPORT_CATEGORIES.find(({ id }) => id === category) ?? null;
}

export function getSubcategory(report) {
  return getCategory(report)?.subcategories.find(({ id }) => id === report.subcategory) ?? null;
}

/**
 * Returns the most specific classification of `report`: its problem type for a basic service,
 * else its subcategory. Returns null while the classification is incomplete.
 */
export function getProblem(report) {
  const subcategory = getSubcategory(report);
  if (!subcategory || subcategory.problemTypes.length === 0) return subcategory;
  return subcategory.problemTypes.find(({ id }) => id === report.problemType) ?? null;
}
