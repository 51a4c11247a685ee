import { openProduct } from './market';

/** Opens the checkout of one unit of `product`, from any tab, through "Comprar ahora". */
export async function buyNow(phone, product) {
  await openProduct(phone, product);
  await phone.press('Comprar ahora');
  await phone.findText('¿Cómo lo recibes?');
}

export async function applyDiscountCode(phone, code) {
  await phone.type('Código de descuento', code);
  await phone.press('Aplicar');
}

/** Chooses pickup, which needs no address, and confirms. */
export async function confirmPickup(phone) {
  await phone.press('Retiro');
  await phone.press('Confirmar y pagar');
}

/** Opens `order` from any tab. */
export async function openOrder(phone, order) {
  await phone.press('Mercado');
  await phone.press('Mis pedidos');
  await phone.press(new RegExp(order.number));
}
