/** One more than a badge counts to, so that it can say "99+". */
export const STAMPS_KEPT = 100;

/**
 * A thread keeps a stamp of each recent message, from which every member works out their own unread count. Stamps sort
 * in the order of their messages.
 */
export const stampOf = ({ createdAt, sequence, authorId }) => `${createdAt} ${sequence} ${authorId}`;

/** What was written before someone joined counts as read. */
export const readUpTo = (member, threadId, marker) =>
    Math.max(marker?.readAt ?? 0, member.groupAddedAt[threadId] ?? member.joinedAt);

export function unreadIn({ id, recent = [] }, member, marker) {
    const readAt = readUpTo(member, id, marker);
    return recent
        .map((stamp) => stamp.split(' '))
        .filter(([createdAt, , authorId]) => Number(createdAt) > readAt && authorId !== member.id).length;
}
