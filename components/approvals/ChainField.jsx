import { useMembership } from '../../data/membership';
import { routeOf } from '../../functions/domain/approvalChains';
import { vacancyOf } from '../../functions/domain/approvals';
import { Card } from '../ui/Card';
import { SelectField } from '../ui/SelectField';
import { VACANCY_REASONS } from './standing';
import { StopNote, TimelineStop } from './TimelineStop';

function ChainPreview({ steps }) {
    const { me, directory } = useMembership();
    const isActive = (userId) => directory.person(userId).status === 'active';
    return (
        <Card role="list" aria-label="Who will decide">
            {steps.map((step) => {
                const vacancy = vacancyOf(step, me.id, isActive);
                return (
                    <TimelineStop
                        key={step.position}
                        userId={step.approverUserId}
                        caption={`Step ${step.position} of ${steps.length}`}
                        isLast={step.position === steps.length}
                    >
                        {vacancy && <StopNote tone="warn">{VACANCY_REASONS[vacancy]}</StopNote>}
                    </TimelineStop>
                );
            })}
        </Card>
    );
}

/** Picks one of `chains`, and shows who will decide. */
export function ChainField({ chains, ...field }) {
    const { directory } = useMembership();
    const chosen = chains.find((chain) => chain.id === field.value);
    const options = chains.map((chain) => ({ value: chain.id, label: chain.name, detail: routeOf(chain, directory) }));
    return (
        <>
            <SelectField label="Approval chain" icon="shield-checkmark-outline" options={options} {...field} />
            {chosen && <ChainPreview steps={chosen.steps} />}
        </>
    );
}
