import * as v from 'valibot';
import { memberAction } from '../core/action.js';
import { collectionOf, readAll } from '../core/store.js';
import { isExpired } from '../domain/invites.js';
import { LIMITS } from '../domain/limits.js';
import { isOrganizer } from '../domain/permissions.js';
import { Refusal } from '../domain/refusal.js';
import { TOO_MANY_BYTES } from '../domain/spreadsheets/table.js';

const emailsOf = (records) => records.map(({ email }) => email);

/** Who needs no invite. Only organizers may learn that of an address. */
async function knownAddresses({ community, member, now }) {
    if (!isOrganizer(member)) return { memberEmails: [], invitedEmails: [] };
    const pending = collectionOf(community.id, 'invites').where('acceptedAt', '==', null);
    const [contacts, invites] = await Promise.all([
        readAll(collectionOf(community.id, 'contacts')),
        readAll(pending.select('email', 'mailedAt', 'expiresAt')),
    ]);
    return {
        memberEmails: emailsOf(contacts),
        invitedEmails: emailsOf(invites.filter((invite) => invite.mailedAt && !isExpired(invite, now))),
    };
}

/** Reads a file or pasted cells, and stores nothing. The app picks the columns, so correcting them needs no call. */
export const readSpreadsheet = memberAction(
    { input: v.union([v.object({ base64: v.string() }), v.object({ text: v.string() })]), permission: 'invitePeople' },
    async (call) => {
        const { base64, text } = call.input;
        const bytes = text === undefined ? Buffer.from(base64, 'base64') : Buffer.from(text);
        if (bytes.length > LIMITS.importBytes) throw new Refusal(TOO_MANY_BYTES);
        // Loaded on demand, so that no other action waits for the decoders at a cold start.
        const { readTables } = await import('./readTables.js');
        return { tables: await readTables(bytes), ...(await knownAddresses(call)) };
    },
);
