import { setUpRules } from '../support/rules.js';
import { describeServerDocument } from '../support/serverDocumentRules.js';

describeServerDocument(setUpRules(), {
  path: 'notifications/notification',
  data: { userId: 'owner' },
  readers: ['owner'],
});
