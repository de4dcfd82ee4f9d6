import { Redirect, router } from 'expo-router';
import { useEffect, useState } from 'react';
import { finishSignIn, requestedEmail, requestSignIn } from '../../data/account';
import { useSession } from '../../data/session';
import { signInSchema } from '../../functions/domain/account';
import { useSignOut } from '../shell/useSignOut';
import { WelcomeScreen } from '../shell/WelcomeScreen';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { useForm } from '../ui/useForm';
import { EmailField } from './EmailField';
import { LinkSentScreen } from './LinkSentScreen';

function AlreadySignedIn({ email, next, onSwitch }) {
    const signOut = useSignOut();
    return (
        <WelcomeScreen title="Already signed in" eyebrow="Sign-in link" headline="Already in">
            <Notice
                icon="person-outline"
                title={`You are signed in as ${email}`}
                text="If this link was sent to another address, switch accounts to use it."
            />
            <Button title="Stay signed in" onPress={() => router.replace(next)} />
            <Button title="Switch account" look="outline" onPress={async () => (await signOut()) && onSwitch()} />
        </WelcomeScreen>
    );
}

/** Mail scanners open links, so the link is spent only on a press. */
function FinishForm({ oobCode, next, knownEmail }) {
    const [dead, setDead] = useState(null);
    const [sentTo, setSentTo] = useState(null);

    function noteDeadLink(refusal) {
        if (refusal.code !== 'dead-link') throw refusal;
        setDead(refusal.message);
    }

    const form = useForm({
        initial: { email: knownEmail },
        schema: signInSchema,
        async onSubmit({ email }) {
            if (dead) await requestSignIn(email, next).then(() => setSentTo(email));
            else await finishSignIn(email, oobCode).catch(noteDeadLink);
            return false;
        },
    });

    if (sentTo) return <LinkSentScreen email={sentTo} next={next} onBack={() => setSentTo(null)} />;
    return (
        <WelcomeScreen
            title="Finish signing in"
            eyebrow={knownEmail ? 'One more tap' : 'One more step'}
            headline="Almost there"
        >
            {dead && <Notice tone="bad" icon="time-outline" title={dead} text="We can send you a new one." />}
            <EmailField
                form={form}
                hint={knownEmail ? '' : 'To be sure that it’s you, enter the address that the link was sent to.'}
            />
            <Button title={dead ? 'Send again' : 'Finish signing in'} needsNetwork onPress={form.submit} />
        </WelcomeScreen>
    );
}

export function FinishSignInScreen({ oobCode, next }) {
    const user = useSession((session) => session.user);
    const [cameSignedIn, setCameSignedIn] = useState(Boolean(user));
    const [knownEmail, setKnownEmail] = useState(null);

    useEffect(() => {
        requestedEmail().then((email) => setKnownEmail(email ?? ''));
    }, []);

    if (user && cameSignedIn)
        return <AlreadySignedIn email={user.email} next={next} onSwitch={() => setCameSignedIn(false)} />;
    if (user) return <Redirect href={next} />;
    return knownEmail !== null && <FinishForm oobCode={oobCode} next={next} knownEmail={knownEmail} />;
}
