import { useState } from 'react';
import { useConfirm } from '../../context/DialogContext';
import { deleteAccount, listSoleCharges } from '../../data/accountDeletion';
import { hrefIn } from '../../data/session';
import { handOverObjection, namesOf } from '../../functions/domain/account';
import { Button, TextButton } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { toast } from '../ui/toast';

const STAGES = {
    deleting: { icon: 'hourglass-outline', text: 'Deleting your account. Keep Goodturn open until it is done.' },
    interrupted: {
        tone: 'bad',
        icon: 'alert-circle-outline',
        title: 'That didn’t finish',
        text: 'Some of your account may be gone already. Delete it again to finish.',
    },
};

function lastQuestion(toClose) {
    const closing = `Nobody else is in ${namesOf(toClose)}, so everything there is deleted too. `;
    return {
        title: 'Delete your account?',
        consequence: `${toClose.length > 0 ? closing : ''}This can’t be undone.`,
        action: 'Delete for good',
    };
}

export function DeletionButtons() {
    const confirm = useConfirm();
    const [toHandOver, setToHandOver] = useState([]);
    const [stage, setStage] = useState(null);

    async function askAndDelete() {
        const charges = await listSoleCharges();
        setToHandOver(charges.toHandOver);
        if (charges.toHandOver.length > 0 || !(await confirm(lastQuestion(charges.toClose)))) return;
        setStage('deleting');
        await deleteAccount().catch((error) => {
            setStage('interrupted');
            throw error;
        });
        toast.done('Your account was deleted');
    }

    return (
        <>
            {toHandOver.length > 0 && (
                <Notice tone="bad" icon="key-outline" title="Hand over first" text={handOverObjection(toHandOver)}>
                    {toHandOver.map(({ id, name }) => (
                        <TextButton
                            key={id}
                            title={`Roster of ${name}`}
                            className="shrink"
                            href={hrefIn(id, 'roster')}
                        />
                    ))}
                </Notice>
            )}
            {stage && <Notice {...STAGES[stage]} />}
            <Button title="Delete my account" tone="bad" needsNetwork onPress={askAndDelete} />
            {stage !== 'deleting' && <Button title="Keep my account" look="outline" href="/" />}
        </>
    );
}
