import { setLogLevel } from 'firebase/firestore';
import { fetchLatestOtp } from '../../dev/controlClient';
import { PROJECT_ID } from '../../dev/environment';
import { TEST_ENVIRONMENT } from '../../dev/runtime/testEnvironment';
import { assertIndexCoverage } from './indexCoverage';
import { createPhone } from './phone/createPhone';
import { requireNodeModule } from './phone/requireNodeModule';
import './retryListenerTests';

const { createServerClient } = requireNodeModule('./dev/runtime/serverClient.js');

export async function requestCode(phone, contact) {
  await phone.type('Teléfono o correo', contact);
  await phone.press('Enviar código');
  await phone.findText('Escribe el código');
}

export async function enterCode(phone, contact) {
  await phone.type('Código de 6 dígitos', await fetchLatestOtp(TEST_ENVIRONMENT, contact));
}

/** Signs in as an existing `user`, from the sign-in screen to Home. */
export async function signIn(phone, { contact }) {
  await requestCode(phone, contact);
  await enterCode(phone, contact);
  await phone.findText('¿Qué está fallando?');
}

/** Sets up a file whose tests render the real App against the emulators, on an empty database. */
export function setUpApp() {
  const server = createServerClient(TEST_ENVIRONMENT, PROJECT_ID);
  const phones = [];

  beforeEach(async () => {
    // The SDK would log each connection that a test cuts.
    setLogLevel('silent');
    // Listeners update the app at any time, so updates cannot be confined to act().
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    await server.clearData();
  });
  afterEach(() => Promise.all(phones.splice(0).map((phone) => phone.killApp())));
  afterAll(() => Promise.all([server.close(), assertIndexCoverage(PROJECT_ID)]));

  function launchPhone(dependencyOverrides) {
    const phone = createPhone(dependencyOverrides);
    phones.push(phone);
    phone.launchApp();
    return phone;
  }

  async function launchSignedInPhone(user, dependencyOverrides) {
    const phone = launchPhone(dependencyOverrides);
    await signIn(phone, user);
    return phone;
  }

  return { server, launchPhone, launchSignedInPhone };
}
