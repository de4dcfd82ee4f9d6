import { useMyInvites } from '../../data/communities';
import { joinSchema } from '../../functions/domain/invites';
import { WelcomeScreen } from '../shell/WelcomeScreen';
import { Button, TextButton } from '../ui/Button';
import { TextField } from '../ui/TextField';
import { useForm } from '../ui/useForm';
import { InviteCard } from './InviteCard';
import { joinAndOpen } from './joinAndOpen';
import { SignedInAs } from './SignedInAs';

export function JoinScreen({ code = '' }) {
    const form = useForm({ initial: { code }, schema: joinSchema, onSubmit: joinAndOpen });
    const invite = useMyInvites().data?.find((mine) => mine.code === code);
    return (
        <WelcomeScreen title="Join a community" eyebrow="You’re invited" headline="Join in">
            {invite && <InviteCard invite={invite} />}
            <TextField
                label="Invite code"
                icon="key-outline"
                hint={
                    code
                        ? 'Your link has filled it in.'
                        : 'It is in your invitation, or an organizer can give it to you.'
                }
                autoCapitalize="characters"
                autoCorrect={false}
                onSubmit={form.submit}
                {...form.field('code')}
            />
            <Button title="Join" needsNetwork onPress={form.submit} />
            <TextButton title="My communities" href="/communities" />
            <SignedInAs />
        </WelcomeScreen>
    );
}
