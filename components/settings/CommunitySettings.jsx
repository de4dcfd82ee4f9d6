import { useState } from 'react';
import { View } from 'react-native';
import { useConfirm } from '../../context/DialogContext';
import { useMembership } from '../../data/membership';
import { replaceJoinCode } from '../../data/settings';
import { PRIVACY_CHOICES } from '../../functions/domain/communities';
import { zoneCity } from '../../functions/domain/wallClock';
import { JoinCodeCard } from '../invites/JoinCodeCard';
import { CommunityMark } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { toast } from '../ui/toast';
import { CommunityEditor } from './CommunityEditor';

const REPLACEMENT = {
    title: 'Replace the code?',
    consequence: 'The old code, and every link that holds it, stops working. Members and personal invites stay.',
    action: 'Replace code',
};

export function CommunitySettings() {
    const { community } = useMembership();
    const confirm = useConfirm();
    const [editing, setEditing] = useState(false);
    const privacy = PRIVACY_CHOICES.find((choice) => choice.value === community.privacy);

    async function replaceCode() {
        if (!(await confirm(REPLACEMENT))) return;
        await replaceJoinCode();
        toast.done('Code replaced');
    }

    return (
        <Section title="Details and privacy">
            <View className="gap-3">
                <Card>
                    <View className="flex-row items-center gap-3 pb-3.5">
                        <CommunityMark name={community.name} size={52} />
                        <View className="flex-1">
                            <Text variant="heading">{community.name}</Text>
                            <Text variant="small" tone="soft">
                                {community.description || 'No description yet'}
                            </Text>
                        </View>
                    </View>
                    <Row
                        leading={<IconTile name="globe-outline" tone="plum" />}
                        title={zoneCity(community.timeZone)}
                        detail="Time zone of new events"
                    />
                    <Row
                        leading={<IconTile name="key-outline" tone="warn" />}
                        title={privacy.label}
                        detail={privacy.detail}
                    />
                    <Button
                        title="Edit community"
                        icon="create-outline"
                        look="outline"
                        className="mt-1.5"
                        onPress={() => setEditing(true)}
                    />
                </Card>
                <JoinCodeCard>
                    <Button
                        title="Replace code"
                        look="outline"
                        tone="bad"
                        needsNetwork
                        className="grow"
                        onPress={replaceCode}
                    />
                </JoinCodeCard>
            </View>
            {editing && <CommunityEditor onClose={() => setEditing(false)} />}
        </Section>
    );
}
