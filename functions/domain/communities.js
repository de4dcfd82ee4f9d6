import * as v from 'valibot';
import { requiredText, text, timeZone } from './fields.js';
import { LIMITS } from './limits.js';

export const PRIVACY_CHOICES = [
    { value: 'inviteOnly', label: 'Invite only', detail: 'Only people who are invited by e-mail can join.' },
    { value: 'codeJoin', label: 'Open by code', detail: 'Anyone who has the community’s code can join.' },
];

export const communitySchema = v.object({
    name: requiredText(LIMITS.communityName, 'Give your community a name.'),
    description: text(LIMITS.description),
    privacy: v.picklist(PRIVACY_CHOICES.map((choice) => choice.value)),
    timeZone,
});
