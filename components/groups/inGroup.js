export const NO_GROUP = 'none';

/** A test for whether a person, or an invite, is in a group or in none. Without a `groupId`, everyone passes. */
export const inGroup =
    (groupId) =>
    ({ groupIds }) =>
        !groupId || (groupId === NO_GROUP ? groupIds.length === 0 : groupIds.includes(groupId));
