import { randomInt } from 'node:crypto';
import { sumLessonDurations } from '@mapire/domain/courses';

// Crockford's base 32 leaves out the letters that are misread on paper.
const SERIAL_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

function generateSerialGroup() {
  const pickCharacter = () => SERIAL_ALPHABET[randomInt(SERIAL_ALPHABET.length)];
  return Array.from({ length: 4 }, pickCharacter).join('');
}

/** "MAP-7K3M-9QXD-2B4F". Its 60 random bits make it unique without a counter. */
function generateSerial() {
  return ['MAP', ...Array.from({ length: 3 }, generateSerialGroup)].join('-');
}

/** Copies what the certificate states, so later edits of the profile or the course leave it alone. */
export function buildCertificate(profile, course, issuedAt) {
  return {
    serial: generateSerial(),
    fullName: profile.fullName,
    courseTitle: course.title,
    instructorName: course.instructorName,
    lessonCount: course.lessons.length,
    durationSeconds: sumLessonDurations(course.lessons),
    issuedAt,
  };
}
