export { createProfile } from './createProfile.js';
export { requestOtp } from './requestOtp.js';
export { verifyOtp } from './verifyOtp.js';
