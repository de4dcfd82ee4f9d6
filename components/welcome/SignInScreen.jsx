import { Redirect } from 'expo-router';
import { useState } from 'react';
import { requestSignIn } from '../../data/account';
import { connection } from '../../data/connection';
import { useSession } from '../../data/session';
import { signInSchema } from '../../functions/domain/account';
import { WelcomeScreen } from '../shell/WelcomeScreen';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { useForm } from '../ui/useForm';
import { EmailField } from './EmailField';
import { LinkSentScreen } from './LinkSentScreen';
import { PasteLinkButton } from './PasteLinkButton';

export function SignInScreen({ next }) {
    const user = useSession((session) => session.user);
    const [sentTo, setSentTo] = useState(null);
    const form = useForm({
        initial: { email: '' },
        schema: signInSchema,
        onSubmit: ({ email }) => requestSignIn(email, next).then(() => setSentTo(email)),
    });
    const { SignInPanel } = connection;

    if (user) return <Redirect href={next} />;
    if (sentTo) return <LinkSentScreen email={sentTo} next={next} onBack={() => setSentTo(null)} />;
    return (
        <WelcomeScreen title="Sign in" eyebrow="Welcome" headline="Sign in">
            <Text tone="soft">No password needed. We e-mail you a link, whether you are new here or coming back.</Text>
            <EmailField form={form} />
            <Button title="Send me a link" needsNetwork onPress={form.submit} />
            <PasteLinkButton />
            {SignInPanel && <SignInPanel />}
        </WelcomeScreen>
    );
}
