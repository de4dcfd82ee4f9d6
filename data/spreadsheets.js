import { LIMITS } from '../functions/domain/limits';
import { Refusal } from '../functions/domain/refusal';
import { groupFinder } from '../functions/domain/spreadsheets/groupNames';
import { TOO_MANY_BYTES } from '../functions/domain/spreadsheets/table';
import { readBase64 } from '../utils/readBase64';
import { ask } from './ask';
import { newId } from './ids';
import { inviteAndMail } from './invites';

export const readPastedCells = (text) => ask('readSpreadsheet', { text });

export async function readSpreadsheetFile(file) {
    if (file.size > LIMITS.importBytes) throw new Refusal(TOO_MANY_BYTES);
    return ask('readSpreadsheet', { base64: await readBase64(file) });
}

/** Creates the new groups, then invites each person into those of their `groupNames` that exist by then. */
export async function importPeople({ people, groups, newGroupNames }, onProgress) {
    const created =
        newGroupNames.length > 0 ? await ask('ensureGroups', { names: newGroupNames, requestId: newId() }) : [];
    const findGroup = groupFinder([...groups, ...created]);
    const invitees = people.map(({ email, name, groupNames }) => ({
        email,
        name,
        groupIds: groupNames.flatMap((groupName) => findGroup(groupName)?.id ?? []),
    }));
    return inviteAndMail(invitees, onProgress);
}
