export { addStaffMember } from './addStaffMember.js';
export { describeAccounts } from './describeAccounts.js';
export { dismissNationalIdDispute } from './dismissNationalIdDispute.js';
export { findAccount } from './findAccount.js';
export { reactivateAccount } from './reactivateAccount.js';
export { releaseNationalId } from './releaseNationalId.js';
export { dismissAbuseReport, markFeedbackReviewed } from './reviews.js';
export { setStaffRoles } from './setStaffRoles.js';
export { suspendAccount } from './suspendAccount.js';
