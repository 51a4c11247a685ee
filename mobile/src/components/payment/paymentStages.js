/** The IconTile props of each result of `getServicePaymentStage`. */
export const ICONS_BY_STAGE = {
  confirming: { icon: 'hourglass', tone: 'warning' },
  completed: { icon: 'checkmark-circle', tone: 'success' },
  declined: { icon: 'close-circle', tone: 'error' },
  refunded: { icon: 'alert-circle', tone: 'warning' },
};
