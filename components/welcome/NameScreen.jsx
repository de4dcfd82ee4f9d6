import { createProfile } from '../../data/profile';
import { profileSchema } from '../../functions/domain/account';
import { WelcomeScreen } from '../shell/WelcomeScreen';
import { Button } from '../ui/Button';
import { TextField } from '../ui/TextField';
import { useForm } from '../ui/useForm';
import { SignedInAs } from './SignedInAs';

export function NameScreen() {
    const form = useForm({
        initial: { displayName: '' },
        schema: profileSchema,
        onSubmit: ({ displayName }) => createProfile(displayName),
    });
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
