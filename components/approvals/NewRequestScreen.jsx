import { submitApproval, useChains, useRequest } from '../../data/approvals';
import { useMembership } from '../../data/membership';
import { uploadNow } from '../../data/photos';
import { hrefTo } from '../../data/session';
import { requestSchema } from '../../functions/domain/approvals';
import { LIMITS } from '../../functions/domain/limits';
import { AttachmentField } from '../photos/AttachmentField';
import { DetailScreen, UnloadedScreen } from '../shell/DetailScreen';
import { useExit } from '../shell/useExit';
import { Button } from '../ui/Button';
import { DraftNotice } from '../ui/DraftNotice';
import { MarkdownField } from '../ui/MarkdownField';
import { Page } from '../ui/Page';
import { EmptyState } from '../ui/states';
import { SubmitButton } from '../ui/SubmitButton';
import { TextField } from '../ui/TextField';
import { useForm } from '../ui/useForm';
import { ChainField } from './ChainField';

const SCREEN = { label: 'New request', parent: 'approvals' };

function NoChainsScreen() {
    const { isAdmin } = useMembership();
    const nextStep = isAdmin ? 'Set one up first.' : 'Ask an admin to set one up.';
    return (
        <DetailScreen {...SCREEN}>
            <Page>
                <EmptyState
                    icon="shield-checkmark-outline"
                    tone="good"
                    title="No approval chains yet"
                    text={`A chain says who decides a request, and in which order. ${nextStep}`}
                >
                    {isAdmin && <Button title="Set up a chain" href={hrefTo('settings?tab=chains')} />}
                </EmptyState>
            </Page>
        </DetailScreen>
    );
}

function RequestForm({ chains, earlier }) {
    const exit = useExit();
    const onlyChainId = chains.length === 1 ? chains[0].id : null;
    const { title = '', details = '', attachments = [], templateId = onlyChainId } = earlier ?? {};
    const form = useForm({
        initial: { title, details, attachments, templateId },
        schema: requestSchema,
        draft: `approval/${earlier?.id ?? 'new'}`,
        async onSubmit(input, requestId) {
            const stored = await uploadNow(input.attachments);
            const { approvalId } = await submitApproval({ ...input, attachments: stored, requestId });
            exit.onTo(`approvals/${approvalId}`);
        },
    });
    return (
        <DetailScreen {...SCREEN} footer={<SubmitButton form={form} title="Send request" />}>
            <Page>
                <DraftNotice form={form} />
                <TextField
                    label="Title"
                    placeholder="What do you need a yes for?"
                    limit={LIMITS.title}
                    {...form.field('title')}
                />
                <MarkdownField
                    label="Details"
                    placeholder="How much, what for, by when"
                    lines={4}
                    limit={LIMITS.longText}
                    {...form.field('details')}
                />
                <AttachmentField onPreparing={form.setWaiting} {...form.field('attachments')} />
                <ChainField chains={chains} {...form.field('templateId')} />
            </Page>
        </DetailScreen>
    );
}

/** With `earlierId`, it starts from a request that was rejected or withdrawn. */
export function NewRequestScreen({ earlierId }) {
    const chains = useChains();
    const earlier = useRequest(earlierId);
    if (!chains.data) return <UnloadedScreen live={chains} thing="page" {...SCREEN} />;
    if (earlierId && !earlier.data) return <UnloadedScreen live={earlier} thing="request" {...SCREEN} />;
    if (chains.data.length === 0) return <NoChainsScreen />;
    return <RequestForm key={earlierId} chains={chains.data} earlier={earlier.data} />;
}
