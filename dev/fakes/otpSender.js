/** An OtpSender that keeps each contact's last code and passes it to `onSend`. */
export function createFakeOtpSender(onSend) {
  const codesByContact = new Map();
  return {
    async send(contact, code) {
      codesByContact.set(contact, code);
      onSend?.(contact, code);
    },
    getLatestCode: (contact) => codesByContact.get(contact) ?? null,
  };
}
