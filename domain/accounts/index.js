export * from './contact.js';
export * from './indigenousPeoples.js';
export * from './nationalId.js';
export * from './otp.js';
export * from './personName.js';
export * from './phoneNumber.js';
export * from './profileSchema.js';
export * from './roles.js';
