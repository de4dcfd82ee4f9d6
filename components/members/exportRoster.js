import { fetchAddresses } from '../../data/members';
import { ROLE_NAMES } from '../../functions/domain/permissions';
import { wallClockOf } from '../../functions/domain/wallClock';
import { saveCsv } from '../../utils/saveCsv';

export async function exportRoster(people, { community, groups }) {
    const addresses = await fetchAddresses();
    const rows = people.map((person) => [
        person.name,
        addresses.get(person.id),
        ROLE_NAMES[person.role],
        groups
            .among(person.groupIds)
            .map((group) => group.name)
            .join('; '),
        wallClockOf(person.joinedAt, community.timeZone).date,
    ]);
    await saveCsv(`${community.name} roster`, [['Name', 'E-mail', 'Role', 'Groups', 'Joined'], ...rows]);
}
