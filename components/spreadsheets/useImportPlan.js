import { useState } from 'react';
import { useMembership } from '../../data/membership';
import { guessColumns } from '../../functions/domain/spreadsheets/columns';
import { groupFinder, unknownGroupNames } from '../../functions/domain/spreadsheets/groupNames';
import { readPeople } from '../../functions/domain/spreadsheets/people';

const INVITED_ALREADY = 'Invited already';

function excusesFor({ memberEmails, invitedEmails }, invitesAgain) {
    const excuses = new Map([
        ...(invitesAgain ? [] : invitedEmails.map((email) => [email, INVITED_ALREADY])),
        ...memberEmails.map((email) => [email, 'Already a member']),
    ]);
    return (email) => excuses.get(email);
}

/** Who would be invited, and into which groups, from our guesses and whatever the organizer chose instead. */
export function useImportPlan(spreadsheet) {
    const { reachableGroups: groups, isOrganizer, can } = useMembership();
    const [choices, setChoices] = useState({ sheet: 0, columns: null, unwantedGroups: [], invitesAgain: false });

    const table = spreadsheet.tables[choices.sheet];
    const findGroup = groupFinder(groups);
    const columns = choices.columns ?? guessColumns(table, findGroup);
    const excuseOf = excusesFor(spreadsheet, choices.invitesAgain);
    const { people, skipped } = readPeople(table, columns, { isKnownGroup: findGroup, excuseOf });
    // A volunteer may invite only into their own groups, which a new one is not.
    const unknownGroups = unknownGroupNames(people, findGroup, isOrganizer && can('createGroups'));

    return {
        ...choices,
        choose: (changes) => setChoices({ ...choices, ...changes }),
        table,
        columns,
        people,
        skipped,
        groups,
        unknownGroups,
        newGroupNames: unknownGroups.creatable.filter((name) => !choices.unwantedGroups.includes(name)),
        hasInvited: choices.invitesAgain || skipped.some(({ reason }) => reason === INVITED_ALREADY),
    };
}
