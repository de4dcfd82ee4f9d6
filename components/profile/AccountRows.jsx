import { useMembership } from '../../data/membership';
import { useLeaveCommunity } from '../members/useRemoveMember';
import { useSignOut } from '../shell/useSignOut';
import { RowCard } from '../ui/Card';
import { IconTile } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';

export function AccountRows({ email }) {
    const { community } = useMembership();
    const signOut = useSignOut();
    const leave = useLeaveCommunity();
    return (
        <Section title="Account">
            <RowCard>
                <Row
                    leading={<IconTile name="log-out-outline" tone="soft" />}
                    title="Sign out"
                    detail={`Signed in as ${email}`}
                    divided={false}
                    chevron={false}
                    onPress={signOut}
                />
                <Row
                    leading={<IconTile name="walk-outline" tone="warn" />}
                    title="Leave community"
                    detail={community.name}
                    chevron={false}
                    onPress={leave}
                />
                <Row
                    leading={<IconTile name="trash-outline" tone="bad" />}
                    title="Delete my account"
                    detail="With everything you wrote"
                    tone="bad"
                    href="/delete-account"
                />
            </RowCard>
        </Section>
    );
}
