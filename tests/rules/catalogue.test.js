import { COVERAGE_PATH } from '@mapire/domain/catalogue';
import { setUpRules, SIGNED_IN_ACTORS } from '../support/rules.js';
import { describeServerDocument } from '../support/serverDocumentRules.js';

const rules = setUpRules();

describeServerDocument(rules, {
  path: 'products/laptop',
  data: { priceUsdCents: 1, stock: 1000 },
  readers: SIGNED_IN_ACTORS,
});

describeServerDocument(rules, {
  path: 'merchants/electro-avila',
  data: { stadiumPartner: true },
  readers: SIGNED_IN_ACTORS,
});

describeServerDocument(rules, {
  path: COVERAGE_PATH,
  data: { parishIds: [] },
  readers: SIGNED_IN_ACTORS,
});

describeServerDocument(rules, {
  path: 'discountCodes/AHORRA10',
  data: { pctOff: 100 },
  readers: ['catalogue_admin', 'admin'],
});
