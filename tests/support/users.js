import { randomInt } from 'node:crypto';
import { createUser } from '../../dev/seed/createUser.js';

export const INDIGENOUS_PROFILE = {
  isIndigenous: true,
  indigenousPeople: 'Warao',
  community: 'Nabasanuka',
};

export function createPhoneNumber() {
  return `+58414${randomInt(1_000_000, 10_000_000)}`;
}

export function buildProfile(overrides) {
  return {
    fullName: 'María Rodríguez',
    nationalId: `V${randomInt(10_000_000, 100_000_000)}`,
    state: 'VE-M',
    isIndigenous: false,
    ...overrides,
  };
}

export function createCitizen(server, profileOverrides) {
  return createUser(server, {
    contact: createPhoneNumber(),
    profile: buildProfile(profileOverrides),
  });
}

export function createUserWithoutProfile(server) {
  return createUser(server, { contact: createPhoneNumber() });
}

/** Creates an account that has `roles` and no citizen profile. */
export function createStaff(server, ...roles) {
  return createUser(server, { contact: createPhoneNumber(), roles });
}
