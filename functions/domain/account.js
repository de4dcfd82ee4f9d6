import * as v from 'valibot';
import { email, requiredText } from './fields.js';
import { LIMITS } from './limits.js';

export const signInSchema = v.object({ email });

export const profileSchema = v.object({ displayName: requiredText(LIMITS.personName, 'Enter your name.') });
