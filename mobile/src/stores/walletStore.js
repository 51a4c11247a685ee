export const walletStore = {
  name: 'wallet',
  scope: 'user',
  version: 1,
  initialState: { isBalanceHidden: false },
};
