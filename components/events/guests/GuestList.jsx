import { union } from 'es-toolkit/array';
import { useState } from 'react';
import { View } from 'react-native';
import { useIsWideDesk } from '../../../context/useIsDesk';
import { chaseReplies } from '../../../data/events';
import { useMembership } from '../../../data/membership';
import { useNotes } from '../../../data/rsvps';
import { answerObjection, recipientsOn } from '../../../functions/domain/events';
import { manages } from '../../../functions/domain/permissions';
import { formatCount, search } from '../../../functions/domain/words';
import { NudgeButton } from '../../reach/NudgeButton';
import { Chips } from '../../ui/Chips';
import { IconButton } from '../../ui/IconButton';
import { List } from '../../ui/List';
import { EmptyState, NoMatches } from '../../ui/states';
import { Text } from '../../ui/Text';
import { SearchBox } from '../../ui/TextField';
import { AnswerForSheet } from './AnswerForSheet';
import { exportGuests } from './exportGuests';
import { GuestRow } from './GuestRow';
import { useCounts } from './useCounts';

/** Those of that name, and then those in a group of that name: "drivers" shows how each driver answered. */
function findGuests(rows, query, groups) {
    const groupIds = search(groups.all, query, (group) => group.foldedName).map(({ id }) => id);
    return union(
        search(rows, query, ({ person }) => person.foldedName ?? ''),
        rows.filter(({ person }) => person.groupIds.some((groupId) => groupIds.includes(groupId))),
    );
}

/** An event's lists, one at a time, below a `header`. Whoever manages the event presses a row to answer for it. */
export function GuestList({ event, lists, header, now }) {
    const membership = useMembership();
    const isWideDesk = useIsWideDesk();
    const counts = useCounts(event, lists);
    const notes = useNotes(event);
    const [chosen, setChosen] = useState('going');
    const [query, setQuery] = useState('');
    const [answeringFor, setAnsweringFor] = useState(null);

    const isManager = manages(membership.me, event);
    const entersAnswers = isManager && event.status === 'scheduled';
    const toChase =
        isManager && !answerObjection(event, now) && recipientsOn(lists, ['noReply'], membership.me.id).length;
    const shown = counts.some(({ value }) => value === chosen) ? chosen : 'going';
    // Someone looking for a name rarely knows which list it is on.
    const rows = query.trim()
        ? findGuests(
              counts.flatMap(({ value }) => lists[value]),
              query,
              membership.groups,
          )
        : lists[shown];

    function show(list) {
        setQuery('');
        setChosen(list);
    }

    return (
        <>
            <List
                data={rows}
                header={
                    <>
                        {header}
                        <Chips label="List" options={counts} value={query.trim() ? null : shown} onChange={show} />
                        <View className="flex-row flex-wrap items-center gap-2">
                            <SearchBox
                                label="Search names"
                                placeholder={isWideDesk ? 'Search a name or a group' : 'Search'}
                                value={query}
                                onChange={setQuery}
                                className="shrink grow basis-28"
                            />
                            {toChase > 0 && (
                                <NudgeButton
                                    title={`Remind ${formatCount(toChase)}`}
                                    look="outline"
                                    lastAt={event.chasedAt}
                                    onSend={() => chaseReplies(event.id)}
                                />
                            )}
                            {isManager && (
                                <IconButton
                                    icon="download-outline"
                                    label="Export as CSV"
                                    onPress={() => exportGuests(event, lists, notes, membership)}
                                />
                            )}
                        </View>
                        {entersAnswers && rows.length > 0 && (
                            <Text variant="small" tone="soft">
                                Choose a name to answer for that person.
                            </Text>
                        )}
                    </>
                }
                empty={
                    query ? (
                        <NoMatches />
                    ) : (
                        <EmptyState
                            icon="people-outline"
                            tone="plum"
                            title="Nobody on this list"
                            text={answerObjection(event, now) ?? 'Names show here as the answers arrive.'}
                        />
                    )
                }
                renderItem={(row) => (
                    <GuestRow
                        event={event}
                        row={row}
                        note={notes.get(row.id)}
                        position={row.seat?.state === 'waiting' && lists.waiting.indexOf(row) + 1}
                        namesList={Boolean(query.trim())}
                        now={now}
                        onPress={
                            entersAnswers && row.person.status === 'active' ? () => setAnsweringFor(row) : undefined
                        }
                    />
                )}
            />
            {answeringFor && (
                <AnswerForSheet
                    event={event}
                    row={answeringFor}
                    note={notes.get(answeringFor.id)}
                    onClose={() => setAnsweringFor(null)}
                />
            )}
        </>
    );
}
