import { useState } from 'react';
import { View } from 'react-native';
import { decideApproval } from '../../data/approvals';
import { useMembership } from '../../data/membership';
import { decisionSchema, stepAt } from '../../functions/domain/approvals';
import { LIMITS } from '../../functions/domain/limits';
import { knock } from '../../utils/haptics';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { SubmitButton } from '../ui/SubmitButton';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { toast } from '../ui/toast';
import { useForm } from '../ui/useForm';

const DECISIONS = {
    approve: { verb: 'Approve', tone: 'good', prompt: 'Anything to add? (optional)', done: 'You approved it' },
    reject: { verb: 'Reject', tone: 'bad', prompt: 'Why not, and what would help?', done: 'You rejected it' },
};

function afterApproval(request, directory) {
    const next = stepAt(request, request.currentStep + 1);
    if (!next) return 'Yours is the last approval it needs.';
    return `If you approve, it goes to ${next.vacancy ? 'the next step' : directory.person(next.approverUserId).name}.`;
}

function DecisionSheet({ approvalId, decision, consequence, onClose }) {
    const { verb, tone, prompt, done } = DECISIONS[decision];
    const form = useForm({
        initial: { comment: '' },
        schema: decisionSchema,
        toInput: ({ comment }) => ({ approvalId, decision, comment }),
        draft: `decision/${approvalId}`,
        async onSubmit(input) {
            await decideApproval(input);
            knock();
            onClose();
            toast.done(done);
        },
    });
    return (
        <Sheet
            title={`${verb} this request?`}
            onClose={onClose}
            footer={<SubmitButton form={form} title={`${verb} request`} tone={tone} />}
        >
            <Text tone="soft">{consequence} A decision can’t be changed.</Text>
            <TextField
                label="Comment"
                placeholder={prompt}
                lines={3}
                limit={LIMITS.message}
                {...form.field('comment')}
            />
        </Sheet>
    );
}

/** The footer of the approver whose turn it is. */
export function DecisionBar({ request }) {
    const { directory } = useMembership();
    const [decision, setDecision] = useState(null);
    const onward = afterApproval(request, directory);
    return (
        <View className="flex-row flex-wrap items-center gap-x-4 gap-y-2.5">
            <View className="shrink grow basis-64">
                <Text variant="strong">Your decision</Text>
                <Text variant="small" tone="soft" numberOfLines={2}>
                    {onward}
                </Text>
            </View>
            <View className="shrink grow basis-64 flex-row gap-2">
                <Button
                    title="Reject"
                    icon="close"
                    look="outline"
                    tone="bad"
                    tight
                    needsNetwork
                    className="flex-1"
                    onPress={() => setDecision('reject')}
                />
                <Button
                    title="Approve"
                    icon="checkmark"
                    tone="good"
                    tight
                    needsNetwork
                    className="flex-1"
                    onPress={() => setDecision('approve')}
                />
            </View>
            {decision && (
                <DecisionSheet
                    approvalId={request.id}
                    decision={decision}
                    consequence={decision === 'approve' ? onward : 'The request ends here.'}
                    onClose={() => setDecision(null)}
                />
            )}
        </View>
    );
}
