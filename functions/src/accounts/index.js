export { addContact } from './addContact.js';
export { createProfile } from './createProfile.js';
export { disputeNationalId } from './disputeNationalId.js';
export { requestOtp } from './requestOtp.js';
export { signOutEverywhere } from './signOutEverywhere.js';
export { updateIndigenousProfile } from './updateIndigenousProfile.js';
export { updatePersonalData } from './updatePersonalData.js';
export { verifyOtp } from './verifyOtp.js';
