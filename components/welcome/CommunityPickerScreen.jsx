import { View } from 'react-native';
import { useMyCommunities, useMyInvites } from '../../data/communities';
import { hrefIn } from '../../data/session';
import { ROLE_NAMES } from '../../functions/domain/permissions';
import { WelcomeScreen } from '../shell/WelcomeScreen';
import { CommunityMark } from '../ui/Avatar';
import { Button, TextButton } from '../ui/Button';
import { RowCard } from '../ui/Card';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { Unloaded } from '../ui/states';
import { Text } from '../ui/Text';
import { InviteCard } from './InviteCard';
import { joinAndOpen } from './joinAndOpen';
import { SignedInAs } from './SignedInAs';

export function CommunityPickerScreen() {
    const communities = useMyCommunities();
    const { data: allInvites = [] } = useMyInvites();
    const invites = allInvites.filter((invite) => !communities.data?.some(({ id }) => id === invite.communityId));
    const hasNowhere = communities.data?.length === 0 && invites.length === 0;
    return (
        <WelcomeScreen title="My communities" eyebrow="Where to?" headline="My communities">
            {!communities.data && <Unloaded live={communities} />}
            {hasNowhere && (
                <Text tone="soft">
                    You are not in a community yet. Join yours with a code, or start one for your volunteers.
                </Text>
            )}
            {communities.data?.map(({ id, name, role }) => (
                <RowCard key={id}>
                    <Row
                        href={hrefIn(id)}
                        leading={<CommunityMark name={name} size={44} />}
                        title={name}
                        detail={ROLE_NAMES[role]}
                        divided={false}
                    />
                </RowCard>
            ))}
            {invites.length > 0 && (
                <Section title="Invitations">
                    {invites.map((invite) => (
                        <InviteCard key={invite.code} invite={invite} onJoin={() => joinAndOpen(invite)} />
                    ))}
                </Section>
            )}
            <View className="mt-2 gap-2.5">
                <Button title="Join with a code" icon="key-outline" look="outline" href="/join" />
                <Button
                    title="Create a community"
                    icon="add"
                    look={hasNowhere ? 'filled' : 'outline'}
                    href="/new-community"
                />
            </View>
            <SignedInAs />
            {communities.data?.length === 0 && (
                <TextButton title="Delete my account" tone="soft" className="self-start" href="/delete-account" />
            )}
        </WelcomeScreen>
    );
}
