import { useMembership } from '../../data/membership';
import { editCommunity } from '../../data/settings';
import { communitySchema } from '../../functions/domain/communities';
import { CommunityFields } from '../communities/CommunityFields';
import { DraftNotice } from '../ui/DraftNotice';
import { Sheet } from '../ui/Sheet';
import { SubmitButton } from '../ui/SubmitButton';
import { toast } from '../ui/toast';
import { useForm } from '../ui/useForm';

export function CommunityEditor({ onClose }) {
    const { name, description, privacy, timeZone } = useMembership().community;
    const form = useForm({
        initial: { name, description, privacy, timeZone },
        schema: communitySchema,
        draft: 'community',
        isEdit: true,
        async onSubmit(input) {
            await editCommunity(input);
            onClose();
            toast.done('Settings saved');
        },
    });
    return (
        <Sheet title="Edit community" onClose={onClose} footer={<SubmitButton form={form} title="Save" />}>
            <DraftNotice form={form} />
            <CommunityFields form={form} />
        </Sheet>
    );
}
