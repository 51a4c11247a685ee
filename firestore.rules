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
      return isUser(resource.data.userId) && hasCurrentSession();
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

    // An ended session reads this document too, to learn why it ended.
    match /accounts/{userId} {
      allow get: if isUser(userId);
    }

    match /users/{userId} {
      allow get: if isUser(userId) && hasCurrentSession();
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
      // submitReport checks the session. A denial here would stop the queue from retrying later.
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

    // Settings

    match /userSettings/{userId} {
      function isHour(value) {
        return value is int && value >= 0 && value <= 23;
      }

      function isValidSettings(settings) {
        return hasExactKeys(settings, [
            'userId', 'isDiscoverable', 'mutedGroups', 'hasQuietHours', 'quietStartHour',
            'quietEndHour'
          ])
          && settings.userId == userId
          && settings.isDiscoverable is bool
          && settings.mutedGroups is list
          && settings.mutedGroups.size() <= 5
          && settings.mutedGroups.hasOnly(['reports', 'orders', 'payments', 'instalments', 'chat'])
          && settings.hasQuietHours is bool
          && isHour(settings.quietStartHour)
          && isHour(settings.quietEndHour);
      }

      allow get: if isUser(userId) && hasCurrentSession();
      allow create, update: if isUser(userId)
        && hasCurrentSession()
        && isValidSettings(request.resource.data);
    }

    // Administration

    // An account holds its contacts, so admins list only staff and suspended accounts.
    match /accounts/{userId} {
      allow list: if hasRole('admin')
        && resource.data.roles.hasAny(['operator', 'catalogue_admin', 'content_admin', 'admin']);
      allow list: if hasRole('admin') && resource.data.isSuspended == true;
    }

    match /feedback/{feedbackId} {
      allow read: if hasRole('admin');
    }

    match /nationalIdDisputes/{userId} {
      allow read: if hasRole('admin');
    }

    match /abuseReports/{abuseReportId} {
      allow read: if hasRole('admin');
    }

    match /auditLog/{recordId} {
      allow read: if hasRole('admin');
    }

    // Catalogue

    // Inactive products stay readable, so that a cart or a link can say what was withdrawn.
    match /products/{productId} {
      allow read: if isSignedIn();
    }

    match /merchants/{merchantId} {
      allow read: if isSignedIn();
    }

    match /coverage/caracas {
      allow get: if isSignedIn();
    }

    match /discountCodes/{code} {
      allow read: if hasRole('catalogue_admin');
    }

    // Chat

    match /users/{userId}/blocks/{blockedUserId} {
      function isValidBlock(block) {
        return hasExactKeys(block, ['userId', 'fullName', 'createdAt'])
          && block.userId == userId
          && isText(block.fullName, 100)
          && block.createdAt == request.time;
      }

      allow read, delete: if isUser(userId) && hasCurrentSession();
      allow create: if isUser(userId) && hasCurrentSession() && isValidBlock(request.resource.data);
    }

    // Written in the commit that creates or deletes the message, and removed by syncMessage.
    match /users/{userId}/pendingMessageSyncs/{messageId} {
      function isValidPendingSync(pendingSync) {
        let message = getAfter(/databases/$(database)/documents/conversations/$(pendingSync.conversationId)/messages/$(messageId)).data;
        return hasExactKeys(pendingSync, ['userId', 'conversationId'])
          && pendingSync.userId == userId
          && message.senderId == userId
          && request.time in [message.sentAt, message.get('deletedAt', null)];
      }

      allow create, update: if isUser(userId)
        && hasCurrentSession()
        && isValidPendingSync(request.resource.data);
    }

    match /conversations/{conversationId} {
      function getMemberIds() {
        return get(/databases/$(database)/documents/conversations/$(conversationId)).data.memberIds;
      }

      function getChild(collectionId, documentId) {
        return get(/databases/$(database)/documents/conversations/$(conversationId)/$(collectionId)/$(documentId)).data;
      }

      function isMember() {
        return hasCurrentSession() && request.auth.uid in getMemberIds();
      }

      allow get: if hasCurrentSession() && request.auth.uid in resource.data.memberIds;
      // Both arrays are subsets of memberIds. A query must filter on the one that the rule tests.
      allow list: if hasCurrentSession()
        && (request.auth.uid in resource.data.listedMemberIds
          || request.auth.uid in resource.data.unreadMemberIds);

      match /messages/{messageId} {
        function hasBlocked(userId, blockedUserId) {
          return exists(/databases/$(database)/documents/users/$(userId)/blocks/$(blockedUserId));
        }

        function canReceiveMessage(recipientId) {
          let account = get(/databases/$(database)/documents/accounts/$(recipientId)).data;
          return !account.get('isSuspended', false)
            && !hasBlocked(recipientId, request.auth.uid)
            && !hasBlocked(request.auth.uid, recipientId);
        }

        function isValidText(message) {
          return message.kind == 'text'
            && isText(message.body, 4000)
            && message.body.size() > 0
            && message.mediaUrl == null
            && message.media == null;
        }

        // Only a data URI: a URL would tell its host the recipient's IP address.
        function isValidThumbnail(thumbnail) {
          return isText(thumbnail, 16000) && thumbnail.matches('(?s)data:image/jpeg;base64,.*');
        }

        // registerChatAttachment has checked that the attachment's URL is the sender's own upload.
        function isValidMedia(message) {
          let media = message.media;
          let maxMegabytesByKind = { 'image': 10, 'video': 50, 'audio': 10 };
          return message.kind in maxMegabytesByKind
            && isOptionalText(message.body, 4000)
            && hasExactKeys(media, [
              'sizeBytes', 'width', 'height', 'durationMs', 'waveform', 'thumbnail'
            ])
            && media.sizeBytes is int
            && media.sizeBytes >= 0
            && media.sizeBytes <= maxMegabytesByKind[message.kind] * 1024 * 1024
            && isOptionalNumber(media.width)
            && isOptionalNumber(media.height)
            && isOptionalNumber(media.durationMs)
            && (media.waveform == null || media.waveform.matches('[0-9]{0,28}'))
            && (media.thumbnail == null || isValidThumbnail(media.thumbnail))
            && getChild('attachments', messageId).url == message.mediaUrl
            && isUser(getChild('attachments', messageId).userId);
        }

        function isTrueQuote(quote) {
          let original = getChild('messages', quote.id);
          return hasExactKeys(quote, ['id', 'senderId', 'kind', 'body'])
            && quote.senderId == original.senderId
            && quote.kind == original.kind
            && quote.body == original.body;
        }

        // The pattern is that of idSchema, so reportAbuse accepts the ID of every message.
        function isValidMessage(message) {
          return hasExactKeys(message, [
              'conversationId', 'senderId', 'kind', 'body', 'mediaUrl', 'media', 'replyTo', 'sentAt'
            ])
            && messageId.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}')
            && message.conversationId == conversationId
            && isUser(message.senderId)
            && message.sentAt == request.time
            && (isValidText(message) || isValidMedia(message))
            && (message.replyTo == null || isTrueQuote(message.replyTo));
        }

        function isDeletion(message) {
          return message.diff(resource.data).affectedKeys()
              .hasOnly(['body', 'mediaUrl', 'media', 'replyTo', 'deletedAt'])
            && [message.body, message.mediaUrl, message.media, message.replyTo].hasOnly([null])
            && message.deletedAt == request.time;
        }

        allow read: if isMember();
        allow create: if isMember()
          && isActiveAccount()
          && canReceiveMessage(getMemberIds().removeAll([request.auth.uid])[0])
          && isValidMessage(request.resource.data);
        allow update: if isMember()
          && isUser(resource.data.senderId)
          && isDeletion(request.resource.data);
      }

      match /readMarkers/{userId} {
        function isValidReadMarker(marker) {
          return hasExactKeys(marker, ['userId', 'readAt'])
            && marker.userId == userId
            && marker.readAt <= request.time
            && (resource == null || marker.readAt >= resource.data.readAt);
        }

        allow get: if isUser(userId) && isMember();
        allow create, update: if isUser(userId)
          && isMember()
          && isValidReadMarker(request.resource.data);
      }
    }

    // Courses and media

    match /courses/{courseId} {
      function isEnrolled() {
        return hasCurrentSession()
          && exists(/databases/$(database)/documents/enrolments/$(request.auth.uid + '_' + courseId));
      }

      allow read: if (isSignedIn() && resource.data.status == 'published') || hasRole('content_admin');
      // An archived course has left the catalogue and stays open to those who enrolled before.
      allow get: if resource.data.status == 'archived' && isEnrolled();

      match /private/videos {
        allow get: if isEnrolled() || hasRole('content_admin');
      }
    }

    match /enrolments/{enrolmentId} {
      // The ID starts with the owner's uid, so the app can listen to it before it exists.
      allow get: if isUser(enrolmentId.split('_')[0]) && hasCurrentSession();
      allow list: if isOwner();
    }

    match /mediaItems/{mediaItemId} {
      allow read: if (resource.data.status == 'published' && hasCurrentSession())
        || hasRole('content_admin');
    }

    // Outages and note templates

    // Citizens get counts only from getOutageSummary, which hides the small ones.
    match /outages/{outageId} {
      allow read: if hasRole('operator');
    }

    match /outageNotices/{outageId} {
      allow read: if isSignedIn();
    }

    match /noteTemplates/{templateId} {
      allow read: if hasRole('operator');
    }

    // Orders

    match /orders/{orderId} {
      allow read: if isOwner() || hasRole('catalogue_admin');
    }

    // The wildcard lets the owner query the instalments of all their orders at once.
    match /{orderPath=**}/instalments/{index} {
      allow read: if isOwner();
    }

    // Rates, payments and the wallet

    match /rates/{date} {
      allow read: if isSignedIn();
    }

    match /payments/{paymentId} {
      allow read: if isOwner();
    }

    match /wallets/{userId} {
      allow get: if isUser(userId) && hasCurrentSession();
    }

    match /walletTxns/{transactionId} {
      allow read: if isOwner();
    }

    match /savedCards/{savedCardId} {
      allow get: if isUser(savedCardId.split('_')[0]) && resource == null;
      allow read, delete: if isOwner();
    }

    // Top-ups and bills

    match /topupOperators/{operatorId} {
      allow read: if isSignedIn();
    }

    match /billers/{billerId} {
      allow read: if isSignedIn();
    }

    match /savedRecipients/{recipientId} {
      // The ID starts with the owner's uid, so no user can write over another's recipient.
      function isValidRecipient(recipient) {
        return hasExactKeys(recipient, ['userId', 'kind', 'providerId', 'accountNumber', 'nickname'])
          && isUser(recipient.userId)
          && recipient.kind in ['topup', 'bill']
          && isText(recipient.providerId, 40)
          && isText(recipient.accountNumber, 30)
          && isText(recipient.nickname, 24)
          && recipientId == [recipient.userId, recipient.providerId, recipient.accountNumber].join('_');
      }

      allow get: if isUser(recipientId.split('_')[0]) && resource == null;
      allow read, delete: if isOwner();
      allow create, update: if isValidRecipient(request.resource.data) && hasCurrentSession();
    }
  }
}
