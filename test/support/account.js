import { randomUUID } from 'node:crypto';
import { getAuth } from 'firebase-admin/auth';
import { db } from '../../functions/core/store.js';

/** Tests share a database, so a name that is searched for must be nobody else's. */
export const uniqueName = () => `Quilla ${randomUUID().slice(0, 8)}`;

export const hasSignIn = async ({ id }) => (await getAuth().getUsers([{ uid: id }])).users.length > 0;

/** The paths of all documents in the database whose path or fields hold one of these texts, in any letter case. */
export async function documentsHolding(...texts) {
    // The SDK has no query across all collections.
    const root = `projects/${db.projectId}/databases/(default)/documents`;
    const response = await fetch(`http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/${root}:runQuery`, {
        method: 'POST',
        headers: { Authorization: 'Bearer owner' },
        body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
    });
    const holdsOne = (json) => texts.some((text) => json.includes(text.toLowerCase()));
    return (await response.json())
        .filter(({ document }) => document && holdsOne(JSON.stringify(document).toLowerCase()))
        .map(({ document }) => document.name.slice(root.length + 1));
}
