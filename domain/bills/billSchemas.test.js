import { contractFormSchema } from './billSchemas.js';

const parseContract = (text) => contractFormSchema.shape.contractNumber.safeParse(text);

test.each([
  ['1000 0275 4821', '100002754821'],
  ['(0212) 555-01.23', '02125550123'],
  ['#ab-1234', 'AB1234'],
])('the contract number %p is %s', (text, expectedNumber) => {
  expect(parseContract(text).data).toBe(expectedNumber);
});

test.each([
  [' ', 'contract_required'],
  ['123', 'contract_length_invalid'],
  ['1234<5>', 'contract_characters_invalid'],
])('the contract number %p gets the message %s', (text, expectedReason) => {
  expect(parseContract(text).error.issues[0].message).toBe(expectedReason);
});
