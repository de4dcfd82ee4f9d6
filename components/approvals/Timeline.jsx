import { View } from 'react-native';
import { useMembership } from '../../data/membership';
import { bylineOf } from '../../functions/domain/directory';
import { formatInstant } from '../../utils/dates';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { ReassignButton } from './ReassignButton';
import { STANDINGS, stepStandingOf, VACANCY_REASONS } from './standing';
import { StopNote, TimelineStop } from './TimelineStop';

const dated = (words, instant) => (instant ? `${words} · ${formatInstant(instant, 'dayTime')}` : words);

function StepStop({ request, step, isLast }) {
    const { me, directory } = useMembership();
    const standing = stepStandingOf(request, step, me);
    const isOfStep = (entry) => entry.step === step.position;
    const decision = request.decisions.find(isOfStep);
    const nameOf = (userId) => bylineOf(directory.person(userId));
    return (
        <TimelineStop
            userId={step.approverUserId}
            caption={dated(`Step ${step.position} · ${standing.label}`, decision?.decidedAt)}
            icon={standing.icon}
            tone={standing.tone}
            isLast={isLast}
            aside={<ReassignButton request={request} position={step.position} />}
        >
            {Boolean(decision?.comment) && (
                <View className="max-w-full self-start rounded-[20px] rounded-tl-md bg-well px-3.5 py-2.5">
                    <Text selectable>{decision.comment}</Text>
                </View>
            )}
            {standing === STANDINGS.vacant && <StopNote>{VACANCY_REASONS[step.vacancy]}</StopNote>}
            {request.reassignments.filter(isOfStep).map(({ adminId, fromId, toId, reassignedAt }) => (
                <StopNote key={reassignedAt}>
                    {dated(
                        `${nameOf(adminId)} reassigned this from ${nameOf(fromId)} to ${nameOf(toId)}`,
                        reassignedAt,
                    )}
                </StopNote>
            ))}
        </TimelineStop>
    );
}

export function Timeline({ request }) {
    const { requesterId, steps, createdAt, closedAt } = request;
    const isWithdrawn = request.status === 'withdrawn';
    return (
        <Card role="list">
            <TimelineStop userId={requesterId} caption={dated('Asked', createdAt)} icon="paper-plane" />
            {steps.map((step) => (
                <StepStop
                    key={step.position}
                    request={request}
                    step={step}
                    isLast={step.position === steps.length && !isWithdrawn}
                />
            ))}
            {isWithdrawn && (
                <TimelineStop userId={requesterId} caption={dated('Withdrew it', closedAt)} icon="arrow-undo" isLast />
            )}
        </Card>
    );
}
