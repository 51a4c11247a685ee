import { FAQ_SECTIONS } from '@mapire/domain/help';
import { linking } from '@mapire/mobile/src/navigation/linking';
import { setUpApp } from '../support/app';
import { system } from '../support/phone/mocks/system';
import { dropReplies } from '../support/phone/network';
import { changeReportStatus, seedReport } from '../support/reports';
import { createCitizen, createStaff } from '../support/users';

const { server, launchSignedInPhone } = setUpApp();

test('every deep link of the FAQs names a screen', () => {
  const deepLinks = FAQ_SECTIONS.flatMap(({ faqs }) => faqs)
    .flatMap(({ links }) => links)
    .flatMap(({ deepLink }) => deepLink ?? []);
  expect(deepLinks.filter((deepLink) => !linking.getStateFromPath(deepLink))).toEqual([]);
});

describe('the assistant', () => {
  let citizen;
  let phone;
  beforeEach(async () => {
    citizen = await createCitizen(server);
    phone = await launchSignedInPhone(citizen);
    await phone.press('Reportes');
    await phone.press('Ayuda');
  });

  async function askQuestion(question) {
    await phone.type('Escribe tu pregunta', question);
    await phone.press('Enviar pregunta');
  }

  test('links its answer to the form of the right category', async () => {
    await askQuestion('el vagon no tiene aire');
    await phone.press('Reportar en el Metro');
    expect(await phone.findText('Aire acondicionado')).toBeOnTheScreen();
  });

  test('answers a question that it suggests after declining another topic', async () => {
    await askQuestion('receta de hallacas');
    await phone.findText(/Eso no lo sé responder/);
    await phone.press('¿Qué puedo reportar?');
    expect(await phone.findText(/Hay cuatro categorías/)).toBeOnTheScreen();
  });

  test('gives the last note of the report that "Hablar de mi reporte" inserts', async () => {
    const { id, number } = await seedReport(server, citizen);
    const change = { status: 'in_progress', note: 'Vamos mañana.' };
    await changeReportStatus(server, await createStaff(server, 'operator'), id, change);

    await phone.press('Hablar de mi reporte');
    await phone.press(new RegExp(number));
    await phone.press('Enviar pregunta');

    expect(await phone.findText('Vamos mañana.')).toBeOnTheScreen();
    expect(phone.screen.getByText(`¿Cómo va mi reporte ${number}?`)).toBeOnTheScreen();
  });

  test('shows the FAQ list when the call fails, and retries the same question', async () => {
    phone.network.intercept(dropReplies('askChatbot'));
    await askQuestion('es gratis?');
    await phone.findText('Fallas y emergencias');

    phone.network.intercept(null);
    await phone.press('Reintentar');
    expect(await phone.findText(/seguir tu reporte es gratis/)).toBeOnTheScreen();
  });

  test('offers the call to 911 from the FAQ list while offline', async () => {
    await phone.goOffline();
    await phone.press('¿Qué hago en una emergencia?');
    await phone.press('Llamar al 911');
    expect(system.openedUrls).toEqual(['tel:911']);
  });
});
