import { createChain, editChain } from '../../data/approvals';
import { approverIdsOf, CHAIN_LIMITS, chainSchema } from '../../functions/domain/approvalChains';
import { DraftNotice } from '../ui/DraftNotice';
import { Sheet } from '../ui/Sheet';
import { SubmitButton } from '../ui/SubmitButton';
import { TextField } from '../ui/TextField';
import { useForm } from '../ui/useForm';
import { ApproversField } from './ApproversField';

/** Edits `chain`, or without one makes a new chain. */
export function ChainEditor({ chain, onClose }) {
    const form = useForm({
        initial: chain ? { name: chain.name, approverIds: approverIdsOf(chain) } : { name: '', approverIds: [] },
        schema: chainSchema,
        draft: `chain/${chain?.id ?? 'new'}`,
        isEdit: Boolean(chain),
        async onSubmit(input, requestId) {
            await (chain ? editChain(chain.id, input) : createChain({ ...input, requestId }));
            onClose();
        },
    });
    return (
        <Sheet
            title={chain ? 'Edit chain' : 'New chain'}
            onClose={onClose}
            footer={<SubmitButton form={form} title={chain ? 'Save' : 'Create chain'} />}
        >
            <DraftNotice form={form} />
            <TextField
                label="Name"
                placeholder="Expenses, van booking…"
                limit={CHAIN_LIMITS.name}
                onSubmit={form.submit}
                {...form.field('name')}
            />
            <ApproversField
                hint={chain ? 'Requests under way keep the steps they started with.' : 'They decide one after another.'}
                {...form.field('approverIds')}
            />
        </Sheet>
    );
}
