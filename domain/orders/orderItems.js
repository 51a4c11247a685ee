import { calculateUsdPrice, getThumbnailUrl } from '../catalogue/products.js';

/** Returns an order's `items`: a copy of each product, with its `qty`, as it is at the purchase. */
export function buildOrderItems({ products, merchants }, lineTotalsUsdCents) {
  return products.map((product, index) => {
    const { id, merchantId, name, qty, priceUsdCents, discountPct, cashbackPct, pointsEarned } =
      product;
    return {
      productId: id,
      name,
      imageUrl: getThumbnailUrl(product),
      merchantId,
      merchantName: merchants.find((merchant) => merchant.id === merchantId).name,
      qty,
      priceUsdCents,
      discountPct,
      unitPriceUsdCents: calculateUsdPrice(product),
      lineTotalUsdCents: lineTotalsUsdCents[index],
      cashbackPct,
      pointsEarned,
    };
  });
}
