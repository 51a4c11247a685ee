import { render } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { setLogLevel } from 'firebase/firestore';
import { TEST_ENVIRONMENT } from '../../dev/runtime/testEnvironment';
import { openChat, sendChatMessage } from '../../dev/seed/chatMessages';
import { createUser } from '../../dev/seed/createUser';
import { openConversation } from '../support/chatScreens';
import { saveCourse } from '../support/content';
import { seedRate } from '../support/money';
import { createGestures } from '../support/phone/gestures';
import { fetchFromPhone } from '../support/phone/network';
import { requireNodeModule } from '../support/phone/requireNodeModule';
import { fillWaterReport } from '../support/reportForm';
import { buildProfile, createCitizen, createStaff } from '../support/users';
import '../support/retryListenerTests';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-constants', () => ({
  expoConfig: { extra: require('../support/production/firebaseSettings').FIREBASE_SETTINGS },
}));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove() {} }),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('../support/phone/storage').createLimitedStorage(),
);

const { startDeployment } = requireNodeModule('./tests/support/production/deployment.js');
const { createServerClient } = requireNodeModule('./dev/runtime/serverClient.js');

const server = createServerClient(TEST_ENVIRONMENT);

const EMAIL = 'maria@correo.test';

let citizen;
let deployment;
const phone = { screen: null, ...createGestures(() => phone.screen) };

function launchApp() {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const [Root] = registerRootComponent.mock.lastCall;
  phone.screen = render(<Root />);
}

// The entry point creates one Firebase app per process, so the tests share one signed-in account.
beforeAll(async () => {
  // The SDK would log each request that is cut off when a test ends.
  setLogLevel('silent');
  deployment = await startDeployment();
  const toLocalUrl = (url) =>
    String(url).replace(/^https:\/\/[^/]+/, (origin) => deployment.localUrlsByOrigin[origin]);
  globalThis.fetch = (url, options) => fetchFromPhone(toLocalUrl(url), options);
  await server.clearData();
  citizen = await createUser(server, { contact: EMAIL, profile: buildProfile() });
  await seedRate(server, '40.00');

  require('@mapire/mobile');
  launchApp();
  await phone.type('Correo', EMAIL);
  await phone.press('Enviar código');
  await phone.findText('Escribe el código');
  await phone.type('Código de 6 dígitos', deployment.getEmailedCode(EMAIL));
  await phone.findText('¿Qué está fallando?');
  phone.screen.unmount();
});
beforeEach(launchApp);
afterAll(() => Promise.all([deployment.stop(), server.close()]));

test('a text report is filed', async () => {
  await fillWaterReport(phone);
  await phone.press('Enviar reporte');
  expect(await phone.findText(/^L58-\d{6}$/)).toBeOnTheScreen();
});

test('a text message is sent', async () => {
  const peer = await createCitizen(server, { fullName: 'Luis Paredes' });
  await sendChatMessage(server, peer, await openChat(server, peer, citizen), { body: 'Hola' });
  await openConversation(phone);
  await phone.type('Mensaje', 'Ya llegó el agua');
  await phone.press('Enviar mensaje');
  expect(await phone.findLabel(/^Tú, .*Enviado$/)).toBeOnTheScreen();
});

test('a free course can be joined', async () => {
  await saveCourse(server, await createStaff(server, 'content_admin'));
  await phone.press('Aprende');
  await phone.press(/Panadería desde casa/);
  await phone.press('Inscribirme gratis');
  expect(await phone.findText('Empezar el curso')).toBeOnTheScreen();
});

test('a paid course says that card payment is unavailable', async () => {
  const course = { courseId: 'repair', title: 'Reparación de celulares', priceUsdCents: 300 };
  await saveCourse(server, await createStaff(server, 'content_admin'), course);
  await phone.press('Aprende');
  await phone.press(/Reparación de celulares/);
  await phone.press('Inscribirme');
  expect(await phone.findText(/El pago con tarjeta todavía no está disponible/)).toBeOnTheScreen();
});

test.each([
  ['Reportar falla de gas', /Todavía no podemos recibir fotos/],
  ['Recargas', 'Las recargas todavía no están disponibles'],
  ['Facturas', 'El pago de facturas todavía no está disponible'],
])('%s says what is unavailable', async (buttonName, expectedText) => {
  await phone.press(buttonName);
  expect(await phone.findText(expectedText)).toBeOnTheScreen();
});
