import * as v from 'valibot';
import { email, requiredText } from './fields.js';
import { LIMITS } from './limits.js';
import { listOf } from './words.js';

export const signInSchema = v.object({ email });

export const profileSchema = v.object({ displayName: requiredText(LIMITS.personName, 'Enter your name.') });

export const namesOf = (communities) => listOf(communities.map(({ name }) => name));

/** `communities` are those with other members in which the person is the only admin. */
export const handOverObjection = (communities) =>
    communities.length > 0
        ? `You are the only admin of ${namesOf(communities)}. Make someone else an admin first.`
        : null;
