/** The last address and seat, as `deliveryAddressSchema` and `stadiumSeatSchema` parse them. */
export const checkoutStore = {
  name: 'checkout',
  scope: 'user',
  version: 1,
  initialState: { deliveryAddress: null, stadiumSeat: null },
};
