import { ask } from './ask';

export const createGroup = (input) => ask('createGroup', input);

export const editGroup = (groupId, input) => ask('editGroup', { ...input, groupId });

export const deleteGroup = (groupId) => ask('deleteGroup', { groupId });

export const changeGroupMembers = (groupId, { add = [], remove = [] }) =>
    ask('changeGroupMembers', { groupId, add, remove });

/** Joining comes first, so that someone who moves between two invited groups keeps their place at the event. */
export async function changeGroupsOf(userId, { add, remove }) {
    for (const groupId of add) await changeGroupMembers(groupId, { add: [userId] });
    for (const groupId of remove) await changeGroupMembers(groupId, { remove: [userId] });
}
