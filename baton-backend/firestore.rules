rules_version = '2';

// Any operation without an `allow` statement is denied. Cloud Functions bypass these rules, so a
// path without a write rule is written by the server only.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    function hasExactFields(data, fields) {
      return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
    }

    function getDiff() {
      return request.resource.data.diff(resource.data);
    }

    function isUnchanged(field) {
      return !getDiff().affectedKeys().hasAny([field]);
    }

    function isNonEmptyString(value, maxCodeUnits) {
      return value is string && value.size() > 0 && value.size() <= maxCodeUnits;
    }

    // size() counts UTF-16 code units, and the limit of 60 counts characters. The replacements
    // reduce an accented letter, an emoji sequence and a flag to one code point each.
    function isDisplayName(value) {
      return isNonEmptyString(value, 960)
        && value.trim().size() > 0
        && value
          .replace('\\x{200D}.|[\\p{M}\\p{Cf}\\x{1F3FB}-\\x{1F3FF}]', '')
          .replace('[\\x{1F1E6}-\\x{1F1FF}]{2}', '_')
          .matches('(?s).{1,60}');
    }

    // 26,700 is MAX_AVATAR_BYTES in base64 plus the prefix. SVG is excluded: it can hold scripts.
    function isAvatarUrl(value) {
      return value == null
        || (isNonEmptyString(value, 26700)
          && value.matches('data:image/(jpeg|png|webp);base64,[A-Za-z0-9+/]+={0,2}'));
    }

    match /users/{uid}/access/{workspaceId} {
      allow read: if isUser(uid);
    }

    match /workspaces/{workspaceId} {
      // The server writes the access record in the same commit as the member. It exists only
      // while the membership is joined and active, so a removal applies to the next request.
      function getAccessPath() {
        return /databases/$(database)/documents/users/$(request.auth.uid)/access/$(workspaceId);
      }

      function isMember() {
        return request.auth != null && exists(getAccessPath());
      }

      function isAdmin() {
        return isMember() && get(getAccessPath()).data.role == 'admin';
      }

      function isOwner(memberId) {
        return isMember() && get(getAccessPath()).data.member_id == memberId;
      }

      allow get: if isMember();

      match /tags/{tagId} {
        allow read: if isMember();
      }

      match /visitors/{visitorId} {
        allow read: if isMember();

        match /page_views/{pageViewId} {
          allow read: if isMember();
        }
      }

      match /visitor_views/{uid} {
        allow get: if isUser(uid);
      }

      match /deletion_requests/{memberId} {
        allow get: if isAdmin() || isOwner(memberId);
        allow list: if isAdmin() || isOwner(resource.data.member_id);
      }

      match /conversations/{conversationId} {
        function isConversationVisitor() {
          return request.auth != null && isUser(get(
            /databases/$(database)/documents/workspaces/$(workspaceId)/conversations/$(conversationId)
          ).data.visitor_uid);
        }

        allow read: if isMember();

        // `visible_to` is null on notes and system messages. A visitor's query must filter on it.
        match /messages/{messageId} {
          allow read: if isUser(resource.data.visible_to) || isMember();
        }

        match /ai_draft/{draftId} {
          allow read: if isMember();
        }

        match /presence/{uid} {
          function isValidPresence(data) {
            return hasExactFields(data, ['member_id', 'is_viewing', 'typing', 'seen_seq', 'updated_at'])
              && data.is_viewing is bool
              && data.seen_seq is int
              && data.seen_seq >= 0
              && data.updated_at == request.time;
          }

          function isVisitorPresence(data) {
            return data.member_id == null && data.typing in [null, 'reply'] && isConversationVisitor();
          }

          function isMemberPresence(data) {
            return data.typing in [null, 'reply', 'note'] && isOwner(data.member_id);
          }

          allow read: if isMember();
          allow create, update: if isUser(uid)
            && isValidPresence(request.resource.data)
            && (isVisitorPresence(request.resource.data) || isMemberPresence(request.resource.data));
          allow delete: if isUser(uid) && (isMember() || isConversationVisitor());
        }

        match /reply_typing/{memberId} {
          allow read: if isMember() || isConversationVisitor();
          allow create, update: if isOwner(memberId)
            && hasExactFields(request.resource.data, ['updated_at'])
            && request.resource.data.updated_at == request.time;
          allow delete: if isOwner(memberId);
        }
      }

      match /members/{memberId} {
        function isValidProfileUpdate(data) {
          return getDiff().affectedKeys().hasOnly(['display_name', 'avatar_url', 'availability'])
            && (isUnchanged('display_name') || isDisplayName(data.display_name))
            && (isUnchanged('avatar_url') || isAvatarUrl(data.avatar_url))
            && data.availability in ['online', 'away'];
        }

        allow read: if isMember();
        allow update: if isOwner(memberId) && isValidProfileUpdate(request.resource.data);

        match /read_markers/{conversationId} {
          // A marker never decreases, so one far in the future would be permanent. The margin
          // covers clock skew between Firestore and the functions that timestamp messages.
          function isValidReadMarker(data) {
            return hasExactFields(data, ['member_id', 'conversation_id', 'last_read_at'])
              && data.member_id == memberId
              && data.conversation_id == conversationId
              && isNonEmptyString(data.conversation_id, 64)
              && data.last_read_at is timestamp
              && data.last_read_at <= request.time + duration.value(10, 'm');
          }

          allow read: if isOwner(memberId);
          allow create: if isOwner(memberId) && isValidReadMarker(request.resource.data);
          allow update: if isOwner(memberId)
            && isValidReadMarker(request.resource.data)
            && request.resource.data.last_read_at >= resource.data.last_read_at;
        }

        match /prefs/{prefsId} {
          function isValidPrefs(data) {
            return hasExactFields(data, ['member_id', 'new_conversations', 'assigned_messages', 'mentions'])
              && data.member_id == memberId
              && data.new_conversations is bool
              && data.assigned_messages is bool
              && data.mentions is bool;
          }

          allow read: if isOwner(memberId);
          allow create, update: if isOwner(memberId)
            && prefsId == 'current'
            && isValidPrefs(request.resource.data);
        }

        // A push sender may store its own fields on a subscription. The owner cannot set them.
        match /push_subscriptions/{deviceId} {
          function getOwnerFields() {
            return ['member_id', 'device_id', 'push_id', 'platform', 'updated_at'];
          }

          function isValidSubscription(data) {
            return data.member_id == memberId
              && data.device_id == deviceId
              && isNonEmptyString(data.device_id, 64)
              && isNonEmptyString(data.push_id, 4096)
              && data.platform in ['ios', 'android']
              && data.updated_at is timestamp;
          }

          allow read, delete: if isOwner(memberId);
          allow create: if isOwner(memberId)
            && request.resource.data.keys().hasOnly(getOwnerFields())
            && isValidSubscription(request.resource.data);
          allow update: if isOwner(memberId)
            && getDiff().addedKeys().union(getDiff().changedKeys()).hasOnly(getOwnerFields())
            && isValidSubscription(request.resource.data);
        }

        match /notifications/{notificationId} {
          allow read: if isOwner(memberId);
          allow update: if isOwner(memberId)
            && getDiff().affectedKeys().hasOnly(['read'])
            && request.resource.data.read is bool;
        }
      }
    }
  }
}
