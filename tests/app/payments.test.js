import { getRecipientId } from '@mapire/domain/payments';
import { DAY_MS } from '@mapire/domain/time';
import { fireEvent, waitFor } from '@testing-library/react-native';
import { Modal, Share } from 'react-native';
import { TEST_CONTRACT_NUMBERS, TEST_TOPUP_NUMBERS } from '../../dev/fakes/testNumbers';
import { setUpApp } from '../support/app';
import { buildCardChoice, getVerifiedWallet, seedRate } from '../support/money';
import { dropReplies } from '../support/phone/network';
import { buildTopupRequest, seedServicePayer, TOPUP } from '../support/servicePayments';
import { fillTopupForm, openTopupSheet } from '../support/topupForm';

const { server, launchSignedInPhone } = setUpApp();

let citizen;
let phone;
beforeEach(async () => {
  citizen = await seedServicePayer(server);
  phone = await launchSignedInPhone(citizen);
});

const deleteRates = () => server.db.recursiveDelete(server.db.collection('rates'));

describe('the rate', () => {
  test('converts an amount offline after a restart', async () => {
    await phone.findText('Bs. 950,7704 por dólar');
    await waitFor(async () => {
      const entries = await phone.storage.multiGet(await phone.storage.getAllKeys());
      expect(String(entries)).toContain('950.7704');
    });
    await phone.goOffline();
    await phone.restartApp();

    await phone.press('Bs. 950,7704 por dólar');
    await phone.type('Bolívares', '2.000');

    await waitFor(() => expect(phone.screen.getByLabelText('Dólares')).toHaveDisplayValue('2,10'));
  });

  test('is labelled with its date when it is stale', async () => {
    await deleteRates();
    await seedRate(server, '900.00', Date.now() - 2 * DAY_MS);
    expect(await phone.findText(/^Tasa del \d+ de /)).toBeOnTheScreen();
  });

  test('blocks a top-up when there is none', async () => {
    await deleteRates();
    await fillTopupForm(phone);
    await phone.findText(/sin ella no se puede pagar/);
    expect(await phone.findLabel('Recargar Bs. 2.000,00')).toBeDisabled();
  });
});

describe('the wallet', () => {
  test('opens a filtered transaction as a receipt that shares its reference and rate', async () => {
    const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({});
    const { payment } = await server.call('sendTopup', citizen, buildTopupRequest());
    await phone.press('Tu billetera');
    await phone.findText('Compras anteriores');
    await phone.press('Recargas');
    await waitFor(() =>
      expect(phone.screen.queryByText('Compras anteriores')).not.toBeOnTheScreen(),
    );

    await phone.press('Recarga Digitel');
    await phone.press('Compartir comprobante');

    expect(shareSpy.mock.calls[0][0].message.split('\n')).toEqual(
      expect.arrayContaining([`Referencia: ${payment.fulfilmentRef}`, 'Tasa BCV: Bs. 950,7704']),
    );
  });

  test('keeps the balance hidden after a restart', async () => {
    await phone.press('$10,00');
    await phone.press('Ocultar saldo');
    await phone.findLabel('Mostrar saldo');
    await phone.restartApp();
    await phone.findText('Saldo oculto');
    expect(phone.screen.queryByText('$10,00')).toBeNull();
  });
});

describe('a top-up', () => {
  function sendCardTopup(amountVesCents, cardBehaviour) {
    const paymentChoice = buildCardChoice(amountVesCents, cardBehaviour);
    return server.call('sendTopup', citizen, buildTopupRequest({ amountVesCents, paymentChoice }));
  }

  test('whose card charge is pending is listed under the form', async () => {
    await sendCardTopup(TOPUP.vesCents, 'slow');
    await phone.press('Recargas');
    await phone.press(/Por confirmar/);
    expect(await phone.findText('Estamos confirmando tu pago')).toBeOnTheScreen();
  });

  test('has its notification marked read by its receipt', async () => {
    await sendCardTopup(TOPUP.vesCents);
    await phone.press('Recargas');
    await phone.press(/Pagado/);
    await waitFor(async () =>
      expect(await server.listDocuments('notifications')).toMatchObject([{ isRead: true }]),
    );
  });

  test('that was declined is filled in again from its receipt', async () => {
    await sendCardTopup(TOPUP.vesCents, 'declined');
    await phone.press('Recargas');
    await phone.press(/Rechazado/);
    await phone.press('Intentar de nuevo');
    await phone.findLabel('Recargar Bs. 2.000,00');
    expect(await phone.findLabel('Número')).toHaveDisplayValue('0412-555 01 44');
  });

  test('keeps its suggested amount while the user confirms it', async () => {
    await sendCardTopup(TOPUP.vesCents);
    await phone.press('Recargas');
    await phone.type('Número', TEST_TOPUP_NUMBERS.confirmed);
    await phone.press('Recargar Bs. 2.000,00');
    await phone.findText('Confirma tu recarga');

    await sendCardTopup(500_000, 'declined');

    await phone.findText('Rechazado');
    expect(phone.screen.queryByLabelText('Recargar Bs. 2.000,00')).toBeOnTheScreen();
  });

  test('to a saved number is repeated in four taps from Home', async () => {
    await openTopupSheet(phone);
    await phone.press('Confirmar pago');
    await phone.findText('Recarga lista');
    await phone.press('Guardar este número');
    await phone.type('Nombre', 'Mamá');
    await phone.press('Guardar nombre');
    await phone.findText('Editar «Mamá»');
    await phone.restartApp();

    for (const name of ['Recargas', 'Mamá', 'Recargar Bs. 2.000,00', 'Confirmar pago']) {
      await phone.press(name);
    }

    await phone.findText('Recarga lista');
    expect((await getVerifiedWallet(server, citizen)).balanceUsdCents).toBe(578);
  });

  test("offers another operator's amounts when the user changes it", async () => {
    await fillTopupForm(phone);
    fireEvent(await phone.findLabel('Operadora'), 'valueChange', 'movilnet');
    await phone.press('Bs. 800');
    await phone.press('Recargar Bs. 800,00');
    expect(await phone.findText('Recarga Movilnet')).toBeOnTheScreen();
  });

  test('that the operator fails says what returned to the wallet', async () => {
    await openTopupSheet(phone, 'failed');
    await phone.press('Confirmar pago');
    expect(await phone.findText(/Te devolvimos \$2,11 a tu billetera/)).toBeOnTheScreen();
  });

  test('that times out is completed without the scheduled job', async () => {
    await openTopupSheet(phone, 'timeout');
    await phone.press('Confirmar pago');
    expect(await phone.findText('Recarga lista')).toBeOnTheScreen();
  });
});

describe('a bill', () => {
  async function lookUpBill(behaviour) {
    await phone.press('Facturas');
    await phone.press('Corpoelec');
    await phone.type('Número de contrato', TEST_CONTRACT_NUMBERS[behaviour]);
    await phone.press('Consultar deuda');
  }

  test('with nothing owed cannot be paid', async () => {
    await lookUpBill('nothingOwed');
    await phone.findText('Estás al día');
    expect(phone.screen.queryByLabelText(/^Pagar Bs/)).toBeNull();
  });

  async function saveContractAndStartDeletion() {
    await lookUpBill('confirmed');
    await phone.press('Guardar este contrato');
    await phone.type('Nombre', 'Casa');
    await phone.press('Guardar nombre');
    await waitFor(() => expect(phone.screen.queryByLabelText('Nombre')).not.toBeOnTheScreen());
    await phone.press('Editar «Casa»');
    await phone.press('Quitar de guardados');
  }

  test("confirms its contract's deletion in one Modal, because iOS cannot close two at once", async () => {
    await saveContractAndStartDeletion();
    await phone.findLabel('Sí, quitar');
    expect(phone.screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  test('has its contract saved and then deleted', async () => {
    await saveContractAndStartDeletion();
    await phone.press('Sí, quitar');
    await phone.findLabel('Guardar este contrato');
    expect(await server.listDocuments('savedRecipients')).toEqual([]);
  });

  test('of an inactive biller can have its saved contract deleted', async () => {
    const contract = { userId: citizen.uid, providerId: 'gas', accountNumber: '1234' };
    const biller = { name: 'Gas', category: 'gas', contractLabel: 'Cuenta', active: false };
    await server.db.doc('billers/gas').set(biller);
    await server.db
      .doc(`savedRecipients/${getRecipientId(contract)}`)
      .set({ ...contract, kind: 'bill', nickname: 'Casa' });

    for (const name of ['Facturas', 'Casa', 'Editar «Casa»', 'Quitar de guardados', 'Sí, quitar']) {
      await phone.press(name);
    }

    await waitFor(async () => expect(await server.listDocuments('savedRecipients')).toEqual([]));
  });

  test("that is refused on a resend is not shown as another contract's debt", async () => {
    await lookUpBill('amountChanges');
    await phone.press('Pagar Bs. 2.955,83');
    phone.network.intercept(dropReplies('payBill'));
    await phone.press('Confirmar pago');
    await phone.findText(/Se cortó la conexión/);
    await phone.press('Cerrar');
    await phone.type('Número de contrato', TEST_CONTRACT_NUMBERS.nothingOwed);

    phone.network.intercept(null);
    await phone.goOffline();
    await phone.goOnline();

    await phone.findLabel('Pagar Bs. 3.368,33');
    expect(await phone.findLabel('Número de contrato')).toHaveDisplayValue(
      TEST_CONTRACT_NUMBERS.amountChanges,
    );
  });

  test('whose amount has changed is paid only after a second confirmation', async () => {
    await lookUpBill('amountChanges');
    await phone.press('Pagar Bs. 2.955,83');
    await phone.press('Confirmar pago');
    await phone.findText(/La deuda cambió/);

    await phone.press('Pagar Bs. 3.368,33');
    await phone.press('Confirmar pago');

    await phone.findText('Factura pagada');
    expect(await server.listDocuments('payments')).toMatchObject([{ amountVesCents: 336_833 }]);
  });
});
