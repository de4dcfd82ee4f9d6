import { useState } from 'react';
import { groupFinder } from '../../functions/domain/spreadsheets/groupNames';
import { DetailScreen } from '../shell/DetailScreen';
import { Chips } from '../ui/Chips';
import { List } from '../ui/List';
import { EmptyState } from '../ui/states';
import { ImportButton } from './ImportButton';
import { ImportChoices } from './ImportChoices';
import { PreviewRow } from './PreviewRow';
import { useImportPlan } from './useImportPlan';

const LISTS = {
    people: {
        label: 'To invite',
        empty: {
            icon: 'people-outline',
            title: 'Nobody new here',
            text: 'See why under Skipped, or check the columns above.',
        },
    },
    skipped: {
        label: 'Skipped',
        empty: {
            icon: 'checkmark-done-outline',
            tone: 'good',
            title: 'Nothing is skipped',
            text: 'Every row has someone to invite.',
        },
    },
};

export function ImportPreview({ spreadsheet, onStartOver }) {
    const plan = useImportPlan(spreadsheet);
    const [shown, setShown] = useState('people');
    const options = Object.entries(LISTS).map(([value, { label }]) => ({ value, label, count: plan[value].length }));
    const findGroup = groupFinder([...plan.groups, ...plan.newGroupNames.map((name) => ({ name }))]);
    return (
        <DetailScreen label="Check your list" parent="roster" footer={<ImportButton plan={plan} />}>
            <List
                data={plan[shown]}
                keyExtractor={({ row }) => String(row)}
                header={
                    <>
                        <ImportChoices spreadsheet={spreadsheet} plan={plan} onStartOver={onStartOver} />
                        <Chips label="Show" options={options} value={shown} onChange={setShown} wrap />
                    </>
                }
                renderItem={(person) => <PreviewRow person={person} findGroup={findGroup} />}
                empty={<EmptyState {...LISTS[shown].empty} />}
            />
        </DetailScreen>
    );
}
