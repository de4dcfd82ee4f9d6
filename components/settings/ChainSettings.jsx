import { useState } from 'react';
import { useConfirm } from '../../context/DialogContext';
import { deleteChain, useChains } from '../../data/approvals';
import { useMembership } from '../../data/membership';
import { approverIdsOf, routeOf } from '../../functions/domain/approvalChains';
import { Button } from '../ui/Button';
import { RowCard } from '../ui/Card';
import { IconTile } from '../ui/Icon';
import { MenuButton } from '../ui/Menu';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { EmptyState, Unloaded } from '../ui/states';
import { ChainEditor } from './ChainEditor';

const NO_CHAINS = (
    <EmptyState
        icon="shield-checkmark-outline"
        tone="good"
        title="No approval chains yet"
        text="Name who signs off on expenses, bookings or plans, and in which order. Then members can ask."
    />
);

function ChainRow({ chain, divided }) {
    const { directory } = useMembership();
    const confirm = useConfirm();
    const [editing, setEditing] = useState(false);
    const isWhole = approverIdsOf(chain).every((userId) => directory.person(userId).status === 'active');

    async function remove() {
        const consequence = 'Nobody can choose it for a new request. Requests under way keep their steps.';
        const question = { title: `Delete ${chain.name}?`, consequence, action: 'Delete chain' };
        if (await confirm(question)) await deleteChain(chain.id);
    }

    const items = [
        { icon: 'create-outline', title: 'Edit chain', onPress: () => setEditing(true) },
        { icon: 'trash-outline', title: 'Delete chain', danger: true, onPress: remove },
    ];
    return (
        <>
            <Row
                leading={
                    <IconTile
                        name={isWhole ? 'shield-checkmark-outline' : 'warning-outline'}
                        tone={isWhole ? 'good' : 'warn'}
                    />
                }
                title={chain.name}
                detail={routeOf(chain, directory)}
                divided={divided}
                onPress={() => setEditing(true)}
                aside={<MenuButton label={`Options for ${chain.name}`} title={chain.name} look="bare" items={items} />}
            />
            {editing && <ChainEditor chain={chain} onClose={() => setEditing(false)} />}
        </>
    );
}

export function ChainSettings() {
    const chains = useChains();
    const [creating, setCreating] = useState(false);
    return (
        <Section title="Approval chains">
            {chains.data ? (
                <RowCard>
                    {chains.data.length === 0 && NO_CHAINS}
                    {chains.data.map((chain, index) => (
                        <ChainRow key={chain.id} chain={chain} divided={index > 0} />
                    ))}
                    <Button
                        title="New chain"
                        icon="add"
                        look="outline"
                        className="mb-2.5 mt-1.5"
                        onPress={() => setCreating(true)}
                    />
                </RowCard>
            ) : (
                <Unloaded live={chains} />
            )}
            {creating && <ChainEditor onClose={() => setCreating(false)} />}
        </Section>
    );
}
