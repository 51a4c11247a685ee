// The number that selects each behaviour of a fake. Any other number succeeds.
//   timeout:   the first request is lost before the provider sees it; a resend succeeds.
//   lostReply: the provider succeeds, but its first reply is lost.
//   slow:      the provider succeeds, but answers nothing about it for two minutes.

export const TEST_CARD_NUMBERS = {
  approved: '4242424242424242',
  declined: '4000000000000002',
  insufficientFunds: '4000000000009995',
  timeout: '4000000000000119',
  lostReply: '4000000000000341',
  slow: '4000000000000259',
  refundTimeout: '4000000000005126',
};

export const TEST_TOPUP_NUMBERS = {
  confirmed: '+584125550144',
  failed: '+584125550001',
  timeout: '+584125550002',
  lostReply: '+584125550003',
  slow: '+584125550004',
};

export const TEST_CONTRACT_NUMBERS = {
  confirmed: '100002754821',
  failed: '100000000001',
  timeout: '100000000002',
  lostReply: '100000000003',
  slow: '100000000004',
  unknown: '100000000005',
  nothingOwed: '100000000006',
  amountChanges: '100000000007',
  unreachable: '100000000008',
};

export function findBehaviour(numbersByBehaviour, number) {
  return Object.keys(numbersByBehaviour).find((key) => numbersByBehaviour[key] === number);
}
