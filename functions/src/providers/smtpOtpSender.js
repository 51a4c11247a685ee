import { OTP_LIFETIME_MS } from '@mapire/domain/accounts';
import { MINUTE_MS, SECOND_MS } from '@mapire/domain/time';
import nodemailer from 'nodemailer';

const SMTP_TIMEOUT_MS = 10 * SECOND_MS;

function buildMessageText(code) {
  return [
    `Tu código de Mapire es ${code}.`,
    `Vence en ${OTP_LIFETIME_MS / MINUTE_MS} minutos. No lo compartas: nadie del equipo de Mapire te lo pedirá.`,
    'Si no lo pediste, ignora este correo.',
  ].join('\n\n');
}

/**
 * Returns an OtpSender for e-mail. `getSettings` returns `{ url, from }`; it is a function because
 * a secret has no value until a request runs.
 */
export function createSmtpOtpSender(getSettings) {
  return {
    async send(emailAddress, code) {
      const { url, from } = getSettings();
      const transport = nodemailer.createTransport({
        url,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      });
      await transport.sendMail({
        from,
        to: emailAddress,
        subject: 'Tu código de Mapire',
        text: buildMessageText(code),
      });
    },
  };
}
