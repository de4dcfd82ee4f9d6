import { requestSignIn } from '../../data/account';
import { connection } from '../../data/connection';
import { WelcomeScreen } from '../shell/WelcomeScreen';
import { Button, TextButton } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { toast } from '../ui/toast';
import { PasteLinkButton } from './PasteLinkButton';

export function LinkSentScreen({ email, next, onBack }) {
    const { SignInPanel } = connection;
    const sendAgain = () => requestSignIn(email, next).then(() => toast.done('A new link is on its way'));
    return (
        <WelcomeScreen title="Check your mail" eyebrow="Link sent" headline="Check your mail">
            <Notice
                icon="mail-unread-outline"
                title={`We sent a link to ${email}`}
                text="Open it to sign in. If it hasn’t come in a minute, look in your spam folder."
            />
            <Button title="Send again" look="outline" needsNetwork onPress={sendAgain} />
            <PasteLinkButton />
            <TextButton title="Use another address" onPress={onBack} />
            {SignInPanel && <SignInPanel />}
        </WelcomeScreen>
    );
}
