/** The things that are addressed to people, each with its collection and the audience that its fields describe. */
export const ITEM_TYPES = {
    post: {
        collection: 'posts',
        audienceOf: (post) => ({
            everyone: post.targetGroupIds.length === 0,
            groupIds: post.targetGroupIds,
            userIds: [],
        }),
    },
    event: {
        collection: 'events',
        audienceOf: (event) => ({
            everyone: event.invitedEveryone,
            groupIds: event.invitedGroupIds,
            userIds: event.invitedUserIds,
        }),
    },
    task: {
        collection: 'tasks',
        audienceOf: (task) => ({
            everyone: task.everyone,
            groupIds: task.groupId ? [task.groupId] : [],
            userIds: task.assigneeIds,
        }),
    },
};
