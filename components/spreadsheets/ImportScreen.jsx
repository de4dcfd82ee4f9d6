import { useState } from 'react';
import { useMembership } from '../../data/membership';
import { permissionObjection } from '../../functions/domain/permissions';
import { DetailScreen, RefusedScreen } from '../shell/DetailScreen';
import { Page } from '../ui/Page';
import { ImportPreview } from './ImportPreview';
import { ImportSource } from './ImportSource';

export function ImportScreen() {
    const { community, me } = useMembership();
    const [pasted, setPasted] = useState('');
    const [spreadsheet, setSpreadsheet] = useState(null);
    const objection = permissionObjection(community, me, 'invitePeople');

    if (objection) return <RefusedScreen label="Bring your spreadsheet" parent="roster" objection={objection} />;
    if (spreadsheet) return <ImportPreview spreadsheet={spreadsheet} onStartOver={() => setSpreadsheet(null)} />;
    return (
        <DetailScreen label="Bring your spreadsheet" parent="roster">
            <Page>
                <ImportSource pasted={pasted} onPaste={setPasted} onRead={setSpreadsheet} />
            </Page>
        </DetailScreen>
    );
}
