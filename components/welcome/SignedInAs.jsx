import { View } from 'react-native';
import { useSession } from '../../data/session';
import { useSignOut } from '../shell/useSignOut';
import { TextButton } from '../ui/Button';
import { Text } from '../ui/Text';

export function SignedInAs() {
    const email = useSession((session) => session.user?.email);
    const signOut = useSignOut();
    return (
        <View className="mt-2 flex-row flex-wrap items-center gap-x-3 border-t border-line pt-2">
            <Text variant="small" tone="soft" className="shrink grow basis-40">
                Signed in as {email}
            </Text>
            <TextButton title="Sign out" onPress={signOut} />
        </View>
    );
}
