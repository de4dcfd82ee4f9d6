import { isOrganizer, ROLE_NAMES } from '../../functions/domain/permissions';
import { Tag } from '../ui/Tag';

const TONES = { volunteer: 'soft', organizer: 'accent', admin: 'plum' };

export const RoleTag = ({ role }) => <Tag label={ROLE_NAMES[role]} tone={TONES[role]} />;

/** In a narrow list, only those who are more than volunteers are marked. */
export const leaderTagOf = (person) => isOrganizer(person) && <RoleTag role={person.role} />;
