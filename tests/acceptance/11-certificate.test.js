import { setUpApp } from '../support/app';
import { enrolUser, saveCourse } from '../support/content';
import { readPdf } from '../support/pdf';
import { takeSharedFile } from '../support/phone/mocks/sharing';
import { findPlayingVideo } from '../support/phone/mocks/video';
import { createCitizen, createStaff } from '../support/users';

const { server, launchSignedInPhone } = setUpApp();

const FULL_NAME = "María de los Ángeles Núñez Güipe D'Alessandro Pérez";

test("after the last lesson, Descargar certificado appears and opens a PDF with the user's name", async () => {
  const citizen = await createCitizen(server, { fullName: FULL_NAME });
  await saveCourse(server, await createStaff(server, 'content_admin'));
  await enrolUser(server, citizen, 'baking', { completedCount: 1 });
  const phone = await launchSignedInPhone(citizen);
  await phone.press('Aprende');
  await phone.press(/Sigue donde quedaste/);
  const player = await findPlayingVideo();
  expect(phone.screen.queryByText('Descargar certificado')).toBeNull();

  await player.simulateEnd();
  await phone.press('Descargar certificado');

  const { path, mimeType } = await takeSharedFile();
  expect(mimeType).toBe('application/pdf');
  expect(readPdf(path).text).toContain(FULL_NAME);
});
