import { fetchAddresses } from '../../data/members';
import { useMembership } from '../../data/membership';
import { useOnline } from '../../data/network';
import { ROLE_NAMES } from '../../functions/domain/permissions';
import { wallClockOf } from '../../functions/domain/wallClock';
import { saveCsv } from '../../utils/saveCsv';
import { IconButton } from '../ui/IconButton';

async function exportRoster(name, people, { community, groups }) {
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
    await saveCsv(`${name} roster`, [['Name', 'E-mail', 'Role', 'Groups', 'Joined'], ...rows]);
}

/** For organizers: saves `people` with their addresses, in a file named after their `group` or the community. */
export function ExportButton({ people, group }) {
    const membership = useMembership();
    const online = useOnline();
    const { name } = group ?? membership.community;
    return (
        <IconButton
            icon="download-outline"
            label="Export as CSV"
            disabled={!online}
            onPress={() => exportRoster(name, people, membership)}
        />
    );
}
