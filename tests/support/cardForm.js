import { TEST_CARD_NUMBERS } from '../../dev/fakes/testNumbers';

/** Fills the card form of the open payment sheet. `behaviour` is a key of TEST_CARD_NUMBERS. */
export async function fillCardForm(phone, behaviour = 'approved') {
  await phone.type('Número de la tarjeta', TEST_CARD_NUMBERS[behaviour]);
  await phone.type('Vence', '1239');
  await phone.type('Código de seguridad', '123');
}

export async function payWithNewCard(phone, behaviour) {
  await fillCardForm(phone, behaviour);
  await phone.press('Confirmar pago');
}
