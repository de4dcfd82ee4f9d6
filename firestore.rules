rules_version = '2';

// A document is either owned, and written only by its owner, or the server's, and written by no client at all.
// docs/data.md lists them.
service cloud.firestore {
    match /databases/{database}/documents {
        function isVerified() {
            return request.auth != null && request.auth.token.email_verified == true;
        }

        function isMe(userId) {
            return isVerified() && request.auth.uid == userId;
        }

        function incoming() {
            return request.resource.data;
        }

        function hasExactly(data, fields) {
            return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
        }

        function changesOnly(fields) {
            return incoming().diff(resource.data).affectedKeys().hasOnly(fields);
        }

        function isText(value, min, max) {
            return value is string && value.size() >= min && value.size() <= max;
        }

        function isList(value, max) {
            return value is list && value.size() <= max;
        }

        function isImage(photo) {
            return isText(photo.storageKey, 1, 512) && photo.width > 0 && photo.height > 0;
        }

        function isPhotoAt(photos, index) {
            return photos.size() <= index || (photos[index].size() == 3 && isImage(photos[index]));
        }

        function arePhotos(photos) {
            return photos == [] || (isList(photos, 10)
                && isPhotoAt(photos, 0) && isPhotoAt(photos, 1) && isPhotoAt(photos, 2) && isPhotoAt(photos, 3)
                && isPhotoAt(photos, 4) && isPhotoAt(photos, 5) && isPhotoAt(photos, 6) && isPhotoAt(photos, 7)
                && isPhotoAt(photos, 8) && isPhotoAt(photos, 9));
        }

        match /users/{userId} {
            function isProfile(profile) {
                return hasExactly(profile, ['displayName', 'email', 'photoKey', 'mutedKinds', 'blockedIds', 'createdAt'])
                    && isText(profile.displayName, 1, 80) && profile.displayName.trim() != ''
                    && (profile.photoKey == null || isText(profile.photoKey, 1, 512))
                    && isList(profile.mutedKinds, 9)
                    && profile.mutedKinds.hasOnly(['invitations', 'eventChanges', 'reminders', 'posts', 'comments',
                        'tasks', 'messages', 'approvals', 'community'])
                    && isList(profile.blockedIds, 1000);
            }

            allow get: if isMe(userId);
            allow create: if isMe(userId) && isProfile(incoming())
                && incoming().email.lower() == request.auth.token.email.lower()
                && incoming().createdAt == request.time;
            allow update: if isMe(userId) && isProfile(incoming())
                && changesOnly(['displayName', 'photoKey', 'mutedKinds', 'blockedIds']);

            // One marker for each write of the outbox. It cannot be written twice, so neither can the write.
            match /ops/{opId} {
                allow get: if isMe(userId);
                allow create: if isMe(userId) && hasExactly(incoming(), ['expiresAt'])
                    && incoming().expiresAt is timestamp;
            }

            match /deviceTokens/{endpointId} {
                allow read, delete: if isMe(userId);
                allow create, update: if isMe(userId)
                    && hasExactly(incoming(), ['userId', 'platform', 'token', 'endpointId'])
                    && incoming().userId == userId && incoming().endpointId == endpointId
                    && incoming().platform in ['ios', 'android', 'web'] && isText(incoming().token, 1, 4096);
            }

            match /notifications/{notificationId} {
                allow read: if isMe(userId);
            }
        }

        // Removed members too: this is how their app learns of it.
        match /{path=**}/members/{userId} {
            allow get: if isMe(userId);
            allow list: if isMe(resource.data.userId);
        }

        match /{path=**}/invites/{inviteId} {
            allow read: if isVerified() && resource.data.email == request.auth.token.email.lower();
        }

        match /communities/{communityId} {
            function pathTo(collection, id) {
                return /databases/$(database)/documents/communities/$(communityId)/$(collection)/$(id);
            }

            function stored(collection, id) {
                return get(pathTo(collection, id)).data;
            }

            function me() {
                return stored('members', request.auth.uid);
            }

            function isMember() {
                return isVerified() && me().status == 'active';
            }

            function owns(userId) {
                return isMember() && request.auth.uid == userId;
            }

            function hasRole(member, minRole) {
                return minRole == 'volunteer' || member.role == minRole || member.role == 'admin';
            }

            function isOrganizer() {
                return isMember() && hasRole(me(), 'organizer');
            }

            function may(action) {
                return hasRole(me(), get(/databases/$(database)/documents/communities/$(communityId)).data.permissions[action]);
            }

            function canRead(item) {
                return isMember() && (hasRole(me(), 'organizer') || item.readers.hasAny(me().keys));
            }

            // An organizer passes `canRead` without the item being looked at, so its existence is asked apart.
            function canAddTo(collection, id) {
                return exists(pathTo(collection, id)) && canRead(stored(collection, id));
            }

            // A member may learn that something is gone.
            function isMissing() {
                return isMember() && resource == null;
            }

            function isNewRemark() {
                return owns(incoming().authorId) && incoming().sequence is int && incoming().createdAt == request.time;
            }

            function isNewComment(parentType, parentId) {
                return isNewRemark()
                    && hasExactly(incoming(), ['parentType', 'parentId', 'authorId', 'body', 'sequence', 'createdAt'])
                    && incoming().parentType == parentType && incoming().parentId == parentId
                    && isText(incoming().body, 1, 4000);
            }

            allow get: if isMember();

            // People

            match /directory/{page} {
                allow read: if isMember();
            }

            match /groups/{groupId} {
                allow read: if isMember();
            }

            match /orgUnits/{unitId} {
                allow read: if isMember();
            }

            match /contacts/{userId} {
                allow read: if isOrganizer() || owns(userId);
            }

            match /invites/{inviteId} {
                allow read: if isOrganizer() || (owns(resource.data.createdBy) && resource.data.acceptedAt == null);
            }

            match /joinCodes/{codeId} {
                allow get: if isOrganizer() && may('invitePeople');
            }

            // How far I have read the inbox or a thread, which later notifications I have opened, and whether I have
            // muted the thread. Reading never moves back.
            match /members/{userId}/markers/{markerId} {
                allow read: if owns(userId);
                allow create, update: if owns(userId) && incoming().keys().hasOnly(['readAt', 'openedIds', 'muted'])
                    && isList(incoming().get('openedIds', []), 100)
                    && incoming().get('readAt', request.time) is timestamp && incoming().get('muted', false) is bool
                    && (resource == null || !('readAt' in resource.data) || incoming().readAt >= resource.data.readAt);
            }

            // Events

            function isOpenToMe(event) {
                return event.status == 'scheduled' && request.time < event.startsAt
                    && (event.invitedEveryone || request.auth.uid in event.invitedUserIds
                        || event.invitedGroupIds.hasAny(me().groupIds));
            }

            match /events/{eventId} {
                allow read: if isMissing() || canRead(resource.data);

                match /notes/{userId} {
                    allow read: if isOrganizer() || owns(stored('events', eventId).createdBy) || owns(userId);
                    allow create, update: if owns(userId) && isOpenToMe(stored('events', eventId))
                        && hasExactly(incoming(), ['userId', 'text', 'updatedAt']) && incoming().userId == userId
                        && isText(incoming().text, 0, 500) && incoming().updatedAt == request.time;
                }
            }

            match /rsvps/{rsvpId} {
                function answers(event) {
                    return isOpenToMe(event) && (event.rsvpDeadline == null || request.time < event.rsvpDeadline)
                        && incoming().answer in ['going', 'maybe', 'no']
                        && incoming().guests is int && incoming().guests >= 0 && incoming().guests <= event.maxGuests;
                }

                allow read: if owns(resource.data.userId);
                allow create, update: if owns(incoming().userId)
                    && rsvpId == incoming().eventId + '_' + request.auth.uid
                    && hasExactly(incoming(), ['eventId', 'userId', 'answer', 'guests', 'pending', 'updatedAt'])
                    && incoming().pending == true && incoming().updatedAt == request.time
                    && answers(stored('events', incoming().eventId));
            }

            // Posts and polls

            match /posts/{postId} {
                function hasContent(post) {
                    return isText(post.body, 0, 5000) && arePhotos(post.photos)
                        && (post.body != '' || post.photos != [] || post.poll != null);
                }

                // Only organizers may name a group that is not theirs, and nobody may name everyone as a group.
                function isAddressedRightly(post) {
                    return post.targetGroupIds == []
                        ? may('postCommunityWall') && post.readers == ['all', post.authorId]
                        : may('postGroupWall') && isList(post.targetGroupIds, 100)
                            && post.readers == post.targetGroupIds.concat([post.authorId])
                            && !('all' in post.targetGroupIds)
                            && (hasRole(me(), 'organizer') || post.targetGroupIds.hasOnly(me().groupIds));
                }

                // `options` are labels, and an option's id is its place among them.
                function isPoll(poll) {
                    return hasExactly(poll, ['question', 'options', 'multiChoice', 'anonymous', 'closesAt'])
                        && isText(poll.question, 1, 200) && isList(poll.options, 10) && poll.options.size() >= 2
                        && poll.options.join('').size() <= 2000
                        && poll.multiChoice is bool && poll.anonymous is bool
                        && (poll.closesAt == null || poll.closesAt is timestamp);
                }

                function isOpen(poll) {
                    return poll.closesAt == null || request.time < poll.closesAt;
                }

                function post() {
                    return stored('posts', postId);
                }

                allow read: if isMissing() || canRead(resource.data);
                allow create: if owns(incoming().authorId) && postId.matches('[A-Za-z0-9]{1,40}')
                    && hasExactly(incoming(), ['authorId', 'body', 'photos', 'poll', 'targetGroupIds', 'readers', 'createdAt'])
                    && hasContent(incoming()) && isAddressedRightly(incoming()) && incoming().createdAt == request.time
                    && (incoming().poll == null || (may('createPolls') && isPoll(incoming().poll)));
                allow update: if owns(resource.data.authorId) && changesOnly(['body', 'photos', 'editedAt'])
                    && hasContent(incoming()) && incoming().editedAt == request.time;
                // Deleting is the server's: it removes the comments and votes first, so that a new post under the same
                // id can never open them.

                match /comments/{commentId} {
                    allow read: if canRead(post());
                    allow create: if canAddTo('posts', postId) && isNewComment('post', postId);
                    allow delete: if isMissing() || owns(resource.data.authorId);
                }

                match /votes/{userId} {
                    function isChoice(optionIds, poll) {
                        return isList(optionIds, poll.multiChoice ? 10 : 1) && optionIds.size() > 0
                            && optionIds.toSet().size() == optionIds.size()
                            && optionIds.hasOnly([0, 1, 2, 3, 4, 5, 6, 7, 8, 9][0:poll.options.size()]);
                    }

                    allow get: if owns(userId);
                    allow create, update: if owns(userId) && post().readers.hasAny(me().keys) && isOpen(post().poll)
                        && hasExactly(incoming(), ['userId', 'optionIds', 'votedAt']) && incoming().userId == userId
                        && isChoice(incoming().optionIds, post().poll) && incoming().votedAt == request.time;
                }

                match /results/tally {
                    allow get: if canRead(post()) && (post().authorId == request.auth.uid || !isOpen(post().poll)
                        || exists(/databases/$(database)/documents/communities/$(communityId)/posts/$(postId)/votes/$(request.auth.uid)));
                }
            }

            // Tasks

            match /tasks/{taskId} {
                function worksOn(task) {
                    return request.auth.uid in task.assigneeIds || task.createdBy == request.auth.uid || isOrganizer();
                }

                function isTick(action) {
                    return hasExactly(action, ['authorId', 'subTaskId', 'done', 'sequence', 'createdAt'])
                        && isText(action.subTaskId, 1, 128) && action.done is bool;
                }

                function isStatusChange(action) {
                    return hasExactly(action, ['authorId', 'status', 'sequence', 'createdAt'])
                        && action.status in ['open', 'inProgress', 'done'];
                }

                allow read: if isMissing() || canRead(resource.data)
                    || (isMember() && request.auth.uid in resource.data.assigneeIds);

                match /actions/{actionId} {
                    allow read: if owns(resource.data.authorId);
                    allow create: if isNewRemark() && exists(pathTo('tasks', taskId)) && worksOn(stored('tasks', taskId))
                        && (isTick(incoming()) || isStatusChange(incoming()));
                }

                match /comments/{commentId} {
                    allow read: if canRead(stored('tasks', taskId));
                    allow create: if canAddTo('tasks', taskId) && isNewComment('task', taskId);
                    allow delete: if isMissing() || owns(resource.data.authorId);
                }
            }

            match /reach/{itemId} {
                allow read: if isOrganizer();

                match /receipts/{userId} {
                    allow get: if isOrganizer();
                }
            }

            // Chat. A thread's id is 'all', a group's id, or two user ids in order, joined by '_'.

            match /threads/{threadId} {
                function pair() {
                    return threadId.split('_');
                }

                function isMyChannel() {
                    return threadId == 'all' || threadId in me().groupIds;
                }

                function isMyDirectThread() {
                    return pair().size() == 2 && pair()[0] < pair()[1] && request.auth.uid in pair();
                }

                function mayWriteTo(otherId) {
                    let other = stored('members', otherId);
                    return other.status == 'active'
                        && !(request.auth.uid in get(/databases/$(database)/documents/users/$(otherId)).data.blockedIds)
                        && (hasRole(other, 'organizer') || may('startDirectChat') || exists(pathTo('threads', threadId)));
                }

                allow get: if isMember() && (isMyChannel() || isMyDirectThread());
                allow list: if isMember() && resource.data.readers.hasAny(me().keys);

                match /messages/{messageId} {
                    allow read: if isMember() && (isMyChannel() || isMyDirectThread());
                    allow create: if isNewRemark()
                        && hasExactly(incoming(), ['authorId', 'body', 'photos', 'sequence', 'createdAt'])
                        && isText(incoming().body, incoming().photos == [] ? 1 : 0, 4000) && arePhotos(incoming().photos)
                        && (isMyChannel() || (isMyDirectThread() && mayWriteTo(pair().removeAll([request.auth.uid])[0])));
                    allow delete: if isMissing() || owns(resource.data.authorId);
                }
            }

            // Nobody learns who reported them.
            match /reports/{reportId} {
                allow read: if isOrganizer() && resource.data.authorId != request.auth.uid;
            }

            // Albums

            match /albums/{albumId} {
                allow read: if isMissing() || canRead(resource.data);

                match /photos/{photoId} {
                    allow read: if canRead(stored('albums', albumId));
                    allow create: if owns(incoming().uploaderId) && canAddTo('albums', albumId)
                        && hasExactly(incoming(), ['uploaderId', 'storageKey', 'width', 'height', 'createdAt'])
                        && isImage(incoming()) && incoming().createdAt == request.time;
                    allow delete: if isMissing() || owns(resource.data.uploaderId);
                }
            }

            // Approvals

            match /approvalTemplates/{templateId} {
                allow read: if isMember();
            }

            match /approvalRequests/{requestId} {
                allow read: if isMissing() || (isMember() && (hasRole(me(), 'admin')
                    || request.auth.uid in resource.data.readers));
            }
        }
    }
}
