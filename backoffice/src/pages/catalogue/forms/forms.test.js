import { buildDiscountCodeFormValues, discountCodeFormSchema } from './discountCodeForm.js';
import { buildMerchantFormValues, merchantFormSchema } from './merchantForm.js';
import { buildProductFormValues, productFormSchema } from './productForm.js';

function listErrors({ error }) {
  return error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
}

describe('the product form', () => {
  const parseValues = (overrides) =>
    productFormSchema.safeParse({
      ...buildProductFormValues(null),
      name: 'Nevera',
      merchantId: 'electro-avila',
      category: 'home',
      description: 'De dos puertas.',
      priceUsdCents: '10',
      stock: '1',
      ...overrides,
    });

  test.each([
    ['priceUsdCents', '$ 1.234,50', 123450],
    ['discountPct', '15 %', 15],
    ['cashbackPct', '', 0],
    ['stock', '1.200', 1200],
  ])('parses %s "%s" as %i', (name, text, expectedValue) => {
    expect(parseValues({ [name]: text }).data[name]).toBe(expectedValue);
  });

  test.each([
    ['priceUsdCents', '0', 'price_out_of_range'],
    ['priceUsdCents', '1,234', 'amount_ambiguous'],
    ['discountPct', '101', 'percentage_invalid'],
    ['stock', '-3', 'integer_invalid'],
    ['merchantId', null, 'field_required'],
  ])('rejects %s "%s" with %s', (name, text, expectedReason) => {
    expect(listErrors(parseValues({ [name]: text }))).toEqual([`${name}: ${expectedReason}`]);
  });

  test('returns a saved product unchanged', () => {
    const product = parseValues({ priceUsdCents: '1234' }).data;
    expect(productFormSchema.parse(buildProductFormValues(product))).toEqual(product);
  });
});

describe('the merchant form', () => {
  const GAME = { name: 'Final', startsAt: '2027-01-08 19:30:00', endsAt: '2027-01-08 23:00:00' };
  const parseValues = (overrides) =>
    merchantFormSchema.safeParse({
      name: 'La Tribuna',
      stores: [{ id: 'kiosk', name: 'Kiosco', address: 'Puerta 3' }],
      stadiumPartner: true,
      games: [GAME],
      ...overrides,
    });

  test('reads a game time as Caracas time', () => {
    expect(parseValues().data.games[0].startsAt).toBe(Date.parse('2027-01-08T23:30:00Z'));
  });

  test('shows a saved game in Caracas time', () => {
    expect(buildMerchantFormValues(parseValues().data).games).toEqual([GAME]);
  });

  test('rejects a game that ends when it starts', () => {
    const result = parseValues({ games: [{ ...GAME, endsAt: GAME.startsAt }] });
    expect(listErrors(result)).toEqual(['games.0.endsAt: game_end_invalid']);
  });

  test('ignores the hidden games of a merchant that is not a stadium partner', () => {
    const result = parseValues({ stadiumPartner: false, games: [{ ...GAME, name: '' }] });
    expect(result.data.games).toEqual([]);
  });
});

describe('the discount code form', () => {
  const parseValues = (overrides) =>
    discountCodeFormSchema.safeParse({
      ...buildDiscountCodeFormValues(null, Date.parse('2027-01-08T14:00:00Z')),
      code: 'ahorra5',
      ...overrides,
    });

  test('parses a fixed amount without a minimum', () => {
    expect(parseValues({ discountKind: 'amount', amountOffUsdCents: '5' }).data).toMatchObject({
      pctOff: null,
      amountOffUsdCents: 500,
      minTotalUsdCents: 0,
    });
  });

  test('ignores the hidden amount of a percentage code', () => {
    expect(parseValues({ pctOff: '10', amountOffUsdCents: 'cinco' }).data).toMatchObject({
      pctOff: 10,
      amountOffUsdCents: null,
    });
  });

  test.each([
    [{ discountKind: 'percentage' }, 'pctOff: field_required'],
    [{ discountKind: 'amount' }, 'amountOffUsdCents: amount_required'],
    [{ pctOff: '10', validTo: '2027-01-07' }, 'validTo: valid_to_invalid'],
  ])('rejects %j with %s', (overrides, expectedError) => {
    expect(listErrors(parseValues(overrides))).toEqual([expectedError]);
  });
});
