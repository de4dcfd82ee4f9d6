import { useState } from 'react';
import { importPeople } from '../../data/spreadsheets';
import { countPeople, formatCount, plural } from '../../functions/domain/words';
import { tellOutcome } from '../invites/wording';
import { useExit } from '../shell/useExit';
import { Button } from '../ui/Button';
import { Meter } from '../ui/Meter';
import { Text } from '../ui/Text';

export function ImportButton({ plan }) {
    const exit = useExit();
    const [progress, setProgress] = useState(null);
    const count = plan.people.length;

    async function invite() {
        const follow = (mailed, total) => setProgress({ mailed, total });
        follow(0, count);
        tellOutcome(await importPeople(plan, follow).finally(() => setProgress(null)));
        exit.backTo('roster?show=invited');
    }

    return (
        <>
            {progress && (
                <>
                    <Text role="status" variant="smallStrong" className="text-center">
                        Sent {formatCount(progress.mailed)} of {plural(progress.total, 'e-mail')}. Keep Goodturn open.
                    </Text>
                    <Meter parts={[{ tone: 'accent', value: progress.mailed }]} total={progress.total} />
                </>
            )}
            <Button
                title={count > 0 ? `Invite ${countPeople(count)}` : 'Nobody to invite'}
                needsNetwork
                disabled={count === 0}
                onPress={invite}
            />
        </>
    );
}
