import { z } from 'zod';

const OPTIONAL_PROVIDER_NAMES = [
  'smsOtpSender',
  'pushGateway',
  'mediaStore',
  'paymentGateway',
  'topupProvider',
  'billProvider',
  'rateSource',
];

/** Tells the clients which providers exist, so they can say so before the user fills in a form. */
export const getCapabilities = {
  access: 'public',
  schema: z.object({}),
  async handler({ providers }) {
    return Object.fromEntries(
      OPTIONAL_PROVIDER_NAMES.map((name) => [name, Boolean(providers[name])]),
    );
  },
};
