import { plural } from '../../functions/domain/words';
import { TextButton } from '../ui/Button';
import { RowCard } from '../ui/Card';
import { IconTile } from '../ui/Icon';
import { Row, SwitchRow } from '../ui/Row';
import { SelectField } from '../ui/SelectField';
import { Text } from '../ui/Text';
import { ColumnFields } from './ColumnFields';
import { UnknownGroups } from './UnknownGroups';

const sizeOf = ({ rows, headingRow }) =>
    `${plural(rows.length, 'row')} · ${headingRow ? `headings in row ${headingRow}` : 'no headings'}`;

/** What we made of the spreadsheet, each part open to correction. */
export function ImportChoices({ spreadsheet: { title, tables }, plan, onStartOver }) {
    return (
        <>
            <RowCard>
                <Row
                    leading={<IconTile name="grid-outline" tone="good" />}
                    title={title}
                    detail={sizeOf(plan.table)}
                    divided={false}
                    aside={<TextButton title="Change" onPress={onStartOver} />}
                />
                {plan.hasInvited && (
                    <SwitchRow
                        title="Send open invites again"
                        detail="Some of these people were invited before"
                        value={plan.invitesAgain}
                        onChange={(invitesAgain) => plan.choose({ invitesAgain })}
                    />
                )}
            </RowCard>
            {tables.length > 1 && (
                <SelectField
                    label="Sheet"
                    hint={`${tables.length} sheets hold addresses. Import them one at a time.`}
                    options={tables.map((table, index) => ({ value: index, label: table.name, detail: sizeOf(table) }))}
                    value={plan.sheet}
                    onChange={(sheet) => plan.choose({ sheet, columns: null })}
                />
            )}
            <Text variant="small" tone="soft">
                These are the columns we found. Change any that we got wrong.
            </Text>
            <ColumnFields table={plan.table} columns={plan.columns} onChange={(columns) => plan.choose({ columns })} />
            <UnknownGroups
                {...plan.unknownGroups}
                unwanted={plan.unwantedGroups}
                onChange={(unwantedGroups) => plan.choose({ unwantedGroups })}
            />
        </>
    );
}
