rules_version = '2';

// Clients read what they belong to and write only listed fields of their own user document.
// Everything that is not matched below is server-only.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function isActiveMember(businessId) {
      return request.auth != null
        && get(/databases/$(database)/documents/businesses/$(businessId)/memberships/$(request.auth.uid))
          .data.status == 'active';
    }

    function isValidDisplayName(displayName) {
      return displayName is string && displayName.size() <= 80 && displayName.matches('\\P{Cc}*');
    }

    function isValidNotificationSettings(settings) {
      return settings.keys().hasOnly(
          ['deal', 'post', 'tip', 'event', 'mutedBusinessIds', 'newReviewPush', 'newReviewEmail'])
        && settings.deal is bool
        && settings.post is bool
        && settings.tip is bool
        && settings.event is bool
        && settings.newReviewPush is bool
        && settings.newReviewEmail is bool
        && settings.mutedBusinessIds is list
        && settings.mutedBusinessIds.size() <= 500;
    }

    match /users/{userId} {
      allow get: if isUser(userId);
      allow update: if isUser(userId)
        && request.resource.data.diff(resource.data).affectedKeys()
          .hasOnly(['displayName', 'notificationSettings'])
        && isValidDisplayName(request.resource.data.displayName)
        && isValidNotificationSettings(request.resource.data.notificationSettings);

      match /notifications/{notificationId} {
        allow read: if isUser(userId);
      }
    }

    match /businesses/{businessId} {
      allow get: if isActiveMember(businessId);

      // A former member's app reads this to learn of the removal.
      match /memberships/{membershipId} {
        allow get: if isUser(membershipId);
      }

      match /{collectionName}/{documentId} {
        allow read: if isActiveMember(businessId) && collectionName in [
          'activity',
          'content',
          'customers',
          'dealSaves',
          'groupMemberships',
          'leads',
          'memberships',
          'monthlyTotals',
          'redemptions',
          'referralAnswers',
          'referrers',
          'reviewRequests',
          'reviews',
          'thankYouNotes',
          'totals'
        ];
      }
    }
  }
}
