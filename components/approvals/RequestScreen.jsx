import { View } from 'react-native';
import { useConfirm } from '../../context/DialogContext';
import { useRequest, withdrawApproval } from '../../data/approvals';
import { useMembership } from '../../data/membership';
import { hrefTo } from '../../data/session';
import { decisionObjection, withdrawalObjection } from '../../functions/domain/approvals';
import { MessageButton } from '../chat/MessageButton';
import { AttachmentList } from '../photos/AttachmentList';
import { DetailScreen, DetailTitle, UnloadedScreen } from '../shell/DetailScreen';
import { Button } from '../ui/Button';
import { Markdown } from '../ui/Markdown';
import { Page } from '../ui/Page';
import { Section } from '../ui/Section';
import { Tag } from '../ui/Tag';
import { DecisionBar } from './DecisionBar';
import { standingOf } from './standing';
import { Timeline } from './Timeline';

const WITHDRAWAL = {
    title: 'Withdraw this request?',
    consequence: 'Nobody can decide it any more. If you ask again, it starts from the first step.',
    action: 'Withdraw',
};

function WithdrawButton({ request }) {
    const confirm = useConfirm();
    async function withdraw() {
        if (await confirm(WITHDRAWAL)) await withdrawApproval(request.id);
    }
    return <Button title="Withdraw request" icon="arrow-undo-outline" look="outline" needsNetwork onPress={withdraw} />;
}

function footerFor(request, me) {
    if (!decisionObjection(request, me.id)) return <DecisionBar key={request.id} request={request} />;
    if (!withdrawalObjection(request, me.id)) return <WithdrawButton request={request} />;
    if (request.requesterId !== me.id || request.status === 'approved') return null;
    const href = hrefTo(`approvals/new?from=${request.id}`);
    return <Button title="Change and ask again" icon="refresh" look="outline" href={href} />;
}

export function RequestScreen({ approvalId }) {
    const { me, directory } = useMembership();
    const live = useRequest(approvalId);
    const request = live.data;
    if (!request) return <UnloadedScreen live={live} thing="request" parent="approvals" besideList />;
    return (
        <DetailScreen
            label="Request"
            title={request.title}
            parent="approvals"
            besideList
            glow
            actions={<MessageButton person={directory.person(request.requesterId)} />}
            footer={footerFor(request, me)}
        >
            <Page>
                <View className="gap-2.5">
                    <View className="flex-row flex-wrap gap-1.5">
                        <Tag {...standingOf(request, me)} />
                        <Tag name={request.templateName} tone="soft" />
                    </View>
                    <DetailTitle>{request.title}</DetailTitle>
                </View>
                {Boolean(request.details) && <Markdown text={request.details} />}
                {request.attachments.length > 0 && (
                    <Section title="Attachments">
                        <AttachmentList attachments={request.attachments} />
                    </Section>
                )}
                <Section title="Steps">
                    <Timeline request={request} />
                </Section>
            </Page>
        </DetailScreen>
    );
}
