import { useState } from 'react';
import { useMembership } from '../../data/membership';
import { permissionObjection } from '../../functions/domain/permissions';
import { DetailScreen } from '../shell/DetailScreen';
import { Page } from '../ui/Page';
import { EmptyState } from '../ui/states';
import { ImportPreview } from './ImportPreview';
import { ImportSource } from './ImportSource';

export function ImportScreen() {
    const { community, me } = useMembership();
    const [pasted, setPasted] = useState('');
    const [spreadsheet, setSpreadsheet] = useState(null);
    const objection = permissionObjection(community, me, 'invitePeople');

    if (spreadsheet) return <ImportPreview spreadsheet={spreadsheet} onStartOver={() => setSpreadsheet(null)} />;
    return (
        <DetailScreen label="Bring your spreadsheet" parent="roster">
            <Page>
                {objection ? (
                    <EmptyState icon="lock-closed-outline" title="Ask an organizer" text={objection} />
                ) : (
                    <ImportSource pasted={pasted} onPaste={setPasted} onRead={setSpreadsheet} />
                )}
            </Page>
        </DetailScreen>
    );
}
