/** A "no" whose message is written for the person who asked. `field` names the input at fault. */
export class Refusal extends Error {
    constructor(message, { code = 'failed-precondition', field = null } = {}) {
        super(message);
        this.code = code;
        this.field = field;
    }
}

export const notAllowed = (message) => new Refusal(message, { code: 'permission-denied' });
export const notFound = (thing) => new Refusal(`This ${thing} no longer exists.`, { code: 'not-found' });
export const invalid = (field, message) => new Refusal(message, { code: 'invalid-argument', field });

/** Rules return the sentence that explains their refusal, or null. Screens show it; the server throws it. */
export function refuseIf(objection) {
    if (objection) throw new Refusal(objection);
}
