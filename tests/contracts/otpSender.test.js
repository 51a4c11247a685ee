import { createSmtpOtpSender } from '@mapire/functions/src/providers/smtpOtpSender.js';
import { createFakeOtpSender } from '../../dev/fakes/otpSender.js';
import { startSmtpServer } from '../support/production/smtpServer.js';

const FROM = 'Mapire <codigos@mapire.test>';
const CONTACT = 'maria@correo.test';

let smtpServer;
beforeAll(async () => {
  smtpServer = await startSmtpServer();
});
afterAll(() => smtpServer.stop());

const fakeSender = createFakeOtpSender();

const ADAPTERS = [
  { name: 'fake', sender: fakeSender, getDeliveredText: () => fakeSender.getLatestCode(CONTACT) },
  {
    name: 'SMTP',
    sender: createSmtpOtpSender(() => ({ url: smtpServer.url, from: FROM })),
    getDeliveredText: () => smtpServer.messages.find(({ to }) => to.text === CONTACT).text,
  },
];

test.each(ADAPTERS)(
  'the $name sender delivers the code to the contact',
  async ({ sender, getDeliveredText }) => {
    await sender.send(CONTACT, '048213');
    expect(getDeliveredText()).toContain('048213');
  },
);

test('the SMTP sender rejects when the server refuses its credentials', async () => {
  const sender = createSmtpOtpSender(() => ({
    url: smtpServer.url.replace('secret', 'wrong'),
    from: FROM,
  }));
  await expect(sender.send(CONTACT, '048213')).rejects.toMatchObject({ code: 'EAUTH' });
});
