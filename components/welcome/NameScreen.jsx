import { useEffect } from 'react';
import { signOutIfDeleted } from '../../data/account';
import { useMyInvites } from '../../data/communities';
import { createProfile } from '../../data/profile';
import { profileSchema } from '../../functions/domain/account';
import { WelcomeScreen } from '../shell/WelcomeScreen';
import { Button } from '../ui/Button';
import { TextField } from '../ui/TextField';
import { useForm } from '../ui/useForm';
import { SignedInAs } from './SignedInAs';

// A deletion takes the profile first, and the sign-in a moment later.
const DELETION_TIME = 3000;

export function NameScreen() {
    const invitedAs = useMyInvites().data?.find((invite) => invite.name)?.name ?? '';
    const form = useForm({
        initial: { displayName: invitedAs },
        schema: profileSchema,
        onSubmit: async ({ displayName }) => !(await signOutIfDeleted()) && createProfile(displayName),
    });

    useEffect(() => {
        const timer = setTimeout(signOutIfDeleted, DELETION_TIME);
        return () => clearTimeout(timer);
    }, []);

    return (
        <WelcomeScreen title="Your name" eyebrow="Nice to meet you" headline="Say hello">
            <TextField
                label="Your name"
                hint="This is how other volunteers will see you."
                autoComplete="name"
                autoCapitalize="words"
                onSubmit={form.submit}
                {...form.field('displayName')}
            />
            <Button title="Continue" onPress={form.submit} />
            <SignedInAs />
        </WelcomeScreen>
    );
}
