import { TEST_TOPUP_NUMBERS } from '../../dev/fakes/testNumbers';

/** Goes from Home to a filled top-up form. `behaviour` is a key of TEST_TOPUP_NUMBERS. */
export async function fillTopupForm(phone, behaviour = 'confirmed') {
  await phone.press('Recargas');
  await phone.type('Número', TEST_TOPUP_NUMBERS[behaviour]);
  await phone.press('Bs. 2.000');
}

export async function openTopupSheet(phone, behaviour) {
  await fillTopupForm(phone, behaviour);
  await phone.press('Recargar Bs. 2.000,00');
  await phone.findText(/^Tienes \$/);
}
