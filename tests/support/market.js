/** Opens `product` from any tab and sets its quantity. */
export async function openProduct(phone, product, qty = 1) {
  await phone.press('Mercado');
  await phone.press(product.name);
  for (let nextQty = 2; nextQty <= qty; nextQty += 1) {
    await phone.press(`Una unidad más de ${product.name}`);
    await phone.findLabel(`Cantidad: ${nextQty}`);
  }
}

/** Adds `product` from any tab or from the cart, and ends on the cart. */
export async function addToCart(phone, product, qty) {
  if (phone.screen.queryByText('Seguir comprando')) await phone.press('Seguir comprando');
  await openProduct(phone, product, qty);
  await phone.press('Agregar al carrito');
  await phone.findText('Tu carrito');
}
