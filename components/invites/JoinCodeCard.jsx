import { View } from 'react-native';
import { useJoinCode } from '../../data/invites';
import { useMembership } from '../../data/membership';
import { formatCode } from '../../functions/domain/invites';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { copyText } from '../ui/toast';
import { invitationText } from './wording';

/** The community's code, while it is open by code. Its children are further buttons. */
export function JoinCodeCard({ children }) {
    const { community } = useMembership();
    const code = useJoinCode();
    if (!code) return null;
    return (
        <Card className="gap-2">
            <Text variant="label" tone="accent" level={2}>
                Community code
            </Text>
            <Text variant="title" selectable>
                {formatCode(code)}
            </Text>
            <Text variant="small" tone="soft">
                Anyone who has it can join as a volunteer.
            </Text>
            <View className="mt-1 flex-row flex-wrap gap-2">
                <Button
                    title="Copy code"
                    look="outline"
                    className="grow"
                    onPress={() => copyText(formatCode(code), 'Code')}
                />
                <Button
                    title="Copy invitation"
                    look="outline"
                    className="grow"
                    onPress={() => copyText(invitationText(community, { code }), 'Invitation')}
                />
                {children}
            </View>
        </Card>
    );
}
