import { ask } from './ask';

export const createGroup = (input) => ask('createGroup', input);

export const editGroup = (groupId, input) => ask('editGroup', { ...input, groupId });

export const deleteGroup = (groupId) => ask('deleteGroup', { groupId });

export const changeGroupMembers = (groupId, { add = [], remove = [] }) =>
    ask('changeGroupMembers', { groupId, add, remove });
