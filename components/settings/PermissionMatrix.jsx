import { useState } from 'react';
import { View } from 'react-native';
import { useMembership } from '../../data/membership';
import { setPermission } from '../../data/settings';
import { PERMISSIONS } from '../../functions/domain/permissions';
import { RowCard } from '../ui/Card';
import { Section } from '../ui/Section';
import { Segments } from '../ui/Segments';
import { Text } from '../ui/Text';
import { toast } from '../ui/toast';

const THRESHOLDS = [
    { value: 'volunteer', label: 'Everyone', who: 'Everyone' },
    { value: 'organizer', label: 'Organizers', who: 'Organizers and admins' },
    { value: 'admin', label: 'Admins', who: 'Only admins' },
];

const NOTES = { startDirectChat: 'Anyone can write to an organizer.' };

function PermissionRow({ permission, minRole }) {
    // A choice shows at once, and gives way as soon as the stored threshold changes.
    const [choice, setChoice] = useState(null);
    if (choice && choice.from !== minRole) setChoice(null);
    const { deed } = PERMISSIONS[permission];
    const title = deed[0].toUpperCase() + deed.slice(1);

    async function choose(to) {
        setChoice({ from: minRole, to });
        await setPermission(permission, to).catch((error) => {
            setChoice(null);
            throw error;
        });
        toast.done(`${THRESHOLDS.find(({ value }) => value === to).who} can ${deed}`);
    }

    return (
        <View className="flex-row flex-wrap items-center gap-x-4 gap-y-2 border-t border-line py-3">
            <View className="shrink grow basis-44">
                <Text variant="strong">{title}</Text>
                {permission in NOTES && (
                    <Text variant="small" tone="soft">
                        {NOTES[permission]}
                    </Text>
                )}
            </View>
            <View className="shrink grow basis-[17rem]">
                <Segments label={title} options={THRESHOLDS} value={choice?.to ?? minRole} onChange={choose} />
            </View>
        </View>
    );
}

export function PermissionMatrix() {
    const { permissions } = useMembership().community;
    return (
        <Section title="Who can do what">
            <RowCard>
                <Text variant="small" tone="soft" className="py-3">
                    Changes apply at once. Admins can always do everything.
                </Text>
                {Object.keys(PERMISSIONS).map((permission) => (
                    <PermissionRow key={permission} permission={permission} minRole={permissions[permission]} />
                ))}
            </RowCard>
        </Section>
    );
}
