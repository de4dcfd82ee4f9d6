const NO_GROUP = 'none';

/** What a `GroupFilter` over people offers besides the groups. */
export const PEOPLE_FILTERS = [
    { value: null, label: 'All groups' },
    { value: NO_GROUP, label: 'In no group' },
];

/** A test for whether a person, or an invite, passes such a filter. */
export const inGroup =
    (groupId) =>
    ({ groupIds }) =>
        !groupId || (groupId === NO_GROUP ? groupIds.length === 0 : groupIds.includes(groupId));
