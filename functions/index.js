import { initializeApp } from 'firebase-admin/app';
import { defineSecret, defineString } from 'firebase-functions/params';
import { createFunctions } from './src/createFunctions.js';
import { createSmtpOtpSender } from './src/providers/smtpOtpSender.js';

const otpHashKey = defineSecret('OTP_HASH_KEY');
const smtpUrl = defineSecret('SMTP_URL');
const smtpFrom = defineString('SMTP_FROM');

initializeApp();

export const functions = createFunctions(
  {
    getOtpHashKey: () => otpHashKey.value(),
    emailOtpSender: createSmtpOtpSender(() => ({ url: smtpUrl.value(), from: smtpFrom.value() })),
  },
  { secrets: [otpHashKey, smtpUrl] },
);
