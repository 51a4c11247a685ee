rules_version = '2';

// Clients write only documents that they own. Everything else is written by Cloud Functions, and
// a collection that is not named here is closed to every client. See docs/data-model.md.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function isUser(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function isOwner() {
      return isUser(resource.data.userId);
    }

    // Tokens lag by up to an hour, so roles, suspension and revocation come from this document.
    function getAccount() {
      return get(/databases/$(database)/documents/accounts/$(request.auth.uid)).data;
    }

    function hasCurrentSession() {
      return isSignedIn()
        && request.auth.token.auth_time >= getAccount().get('minAuthTimeSeconds', 0);
    }

    function isActiveAccount() {
      return hasCurrentSession() && !getAccount().get('isSuspended', false);
    }

    function hasRole(role) {
      return isActiveAccount() && getAccount().roles.hasAny([role, 'admin']);
    }

    function hasExactKeys(data, keys) {
      return data.keys().hasAll(keys) && data.keys().hasOnly(keys);
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isOptionalText(value, maxLength) {
      return value == null || isText(value, maxLength);
    }

    function isOptionalNumber(value) {
      return value == null || value is number;
    }

    // Accounts

    match /accounts/{userId} {
      allow get: if isUser(userId);
    }

    match /users/{userId} {
      allow get: if isUser(userId);
    }

    match /notifications/{notificationId} {
      allow read: if isOwner();
    }

    // Reports

    match /reports/{reportId} {
      function isOwnDraft(report) {
        return isUser(report.userId) && report.status == 'draft';
      }

      // Checks keys, types and sizes. submitReport checks the content against reportSchema.
      function isValidDraft(report) {
        return hasExactKeys(report, [
            'userId', 'status', 'capturedAt', 'category', 'subcategory', 'problemType', 'mode',
            'affectedName', 'affectedId', 'communityName', 'affectedCount', 'description',
            'parishId', 'metroStation', 'address', 'lat', 'lng', 'accuracyMeters'
          ])
          && isOwnDraft(report)
          && report.capturedAt is timestamp
          && report.category in ['services', 'social', 'metro', 'natural_disaster', 'indigenous']
          && report.mode in ['own', 'third_party', 'collective']
          && isText(report.subcategory, 50)
          && isOptionalText(report.problemType, 50)
          && isOptionalText(report.affectedName, 100)
          && isOptionalText(report.affectedId, 10)
          && isOptionalText(report.communityName, 100)
          && isOptionalNumber(report.affectedCount)
          && isText(report.description, 1000)
          && isOptionalText(report.parishId, 150)
          && isOptionalText(report.metroStation, 50)
          && isOptionalText(report.address, 300)
          && isOptionalNumber(report.lat)
          && isOptionalNumber(report.lng)
          && isOptionalNumber(report.accuracyMeters)
          && ((report.category != 'indigenous' && report.mode == 'own')
            || request.auth.token.get('isIndigenous', false) == true);
      }

      // The write queue reads a report's ID before it creates the draft.
      allow get: if isSignedIn() && resource == null;
      // Only a numbered report has isOpen, so operators never read a draft.
      allow read: if isOwner() || (resource.data.isOpen in [true, false] && hasRole('operator'));
      allow create: if isValidDraft(request.resource.data);
      allow update: if isOwnDraft(resource.data) && isValidDraft(request.resource.data);
      allow delete: if isOwnDraft(resource.data);

      match /events/{eventId} {
        allow read: if isOwner() || hasRole('operator');
      }

      match /private/affectedPerson {
        allow get: if isOwner();
      }
    }

    // Rates, payments and the wallet

    match /rates/{date} {
      allow read: if isSignedIn();
    }

    match /payments/{paymentId} {
      allow read: if isOwner() && hasCurrentSession();
    }

    match /wallets/{userId} {
      allow get: if isUser(userId) && hasCurrentSession();
    }

    match /walletTxns/{transactionId} {
      allow read: if isOwner() && hasCurrentSession();
    }
  }
}
