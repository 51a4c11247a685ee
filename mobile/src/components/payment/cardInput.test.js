import {
  cardFormSchema,
  detectCardBrand,
  formatCardExpiry,
  formatCardNumber,
  isCardExpiryComplete,
  isCardNumberComplete,
} from './cardInput';

const AMEX_NUMBER = '378282246310005';
const CARD = {
  number: '4111 1111 1111 1111',
  expiry: '01/27',
  securityCode: '123',
  type: 'debit',
  origin: 'national',
  holderName: 'María Rodríguez',
  holderNationalId: 'V-12.345.678',
  shouldSaveCard: false,
};

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-30T12:00:00Z')));
afterEach(() => Date.now.mockRestore());

const listMessages = (overrides) =>
  cardFormSchema.safeParse({ ...CARD, ...overrides }).error?.issues.map(({ message }) => message);

test('accepts a card until the end of its expiry month', () => {
  expect(cardFormSchema.parse(CARD)).toMatchObject({
    number: '4111111111111111',
    expiry: { month: 1, year: 2027 },
  });
});

test('asks for no cédula with an international card', () => {
  expect(listMessages({ origin: 'international', holderNationalId: '' })).toBeUndefined();
});

test.each([
  [{ number: '' }, 'card_number_required'],
  [{ number: '4111 1111' }, 'card_number_incomplete'],
  [{ number: '4111 1111 1111 1112' }, 'card_number_invalid'],
  [{ number: '3530111333300000' }, 'card_brand_unsupported'],
  [{ expiry: '13/29' }, 'card_expiry_invalid'],
  [{ expiry: '12/26' }, 'card_expired'],
  [{ securityCode: '12' }, 'card_security_code_invalid'],
  [{ number: AMEX_NUMBER }, 'card_front_security_code_invalid'],
  [{ holderNationalId: '' }, 'national_id_invalid'],
])('%j gets the message %s', (overrides, expectedReason) => {
  expect(listMessages(overrides)).toEqual([expectedReason]);
});

test.each([
  ['4111', 'visa'],
  ['5555 55', 'mastercard'],
  ['5899 41', 'maestro'],
  ['', null],
])('the brand of %p is %p', (text, expectedBrand) => {
  expect(detectCardBrand(text)).toBe(expectedBrand);
});

test.each([
  ['4111-1111-1', '4111 1111 1'],
  [AMEX_NUMBER, '3782 822463 10005'],
])('the number %p is shown as %p', (text, expectedText) => {
  expect(formatCardNumber(text)).toBe(expectedText);
});

test.each([
  [CARD.number, true],
  ['4111 1111 1111 1112', false],
  ['5899 4100 0004', false],
])('isCardNumberComplete(%p) is %p', (text, expectedResult) => {
  expect(isCardNumberComplete(text)).toBe(expectedResult);
});

test.each([
  ['12/29', true],
  ['12/20', false],
])('isCardExpiryComplete(%p) is %p', (text, expectedResult) => {
  expect(isCardExpiryComplete(text)).toBe(expectedResult);
});

test.each([
  ['0829', '08/29'],
  ['829', '08/29'],
  ['1/29', '01/29'],
  ['12/2029', '12/2029'],
  ['12/', '12'],
])('the expiry %p is shown as %p', (text, expectedText) => {
  expect(formatCardExpiry(text)).toBe(expectedText);
});
