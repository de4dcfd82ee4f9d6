import { router } from 'expo-router';
import { createCommunity } from '../../data/communities';
import { hrefIn } from '../../data/session';
import { communitySchema } from '../../functions/domain/communities';
import { deviceZone } from '../../utils/dates';
import { CommunityFields } from '../communities/CommunityFields';
import { WelcomeScreen } from '../shell/WelcomeScreen';
import { TextButton } from '../ui/Button';
import { SubmitButton } from '../ui/SubmitButton';
import { useForm } from '../ui/useForm';

export function NewCommunityScreen() {
    const form = useForm({
        initial: { name: '', description: '', privacy: 'inviteOnly', timeZone: deviceZone() },
        schema: communitySchema,
        draft: 'new-community',
        async onSubmit(input, requestId) {
            const { communityId } = await createCommunity({ ...input, requestId });
            router.replace(hrefIn(communityId));
        },
    });
    return (
        <WelcomeScreen title="New community" eyebrow="You will be its admin" headline="New community">
            <CommunityFields form={form} />
            <SubmitButton form={form} title="Create community" />
            <TextButton title="My communities" href="/communities" />
        </WelcomeScreen>
    );
}
