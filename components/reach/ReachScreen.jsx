import { useState } from 'react';
import { useNow } from '../../context/useNow';
import { useMembership } from '../../data/membership';
import { nudgeUnseen, useItem, useReach } from '../../data/reach';
import { searchPeople } from '../../functions/domain/directory';
import { ITEM_TYPES } from '../../functions/domain/items';
import { peopleToNudge } from '../../functions/domain/reach';
import { DetailScreen, UnloadedScreen } from '../shell/DetailScreen';
import { Chips } from '../ui/Chips';
import { List } from '../ui/List';
import { EmptyState, NoMatches } from '../ui/states';
import { SearchBox } from '../ui/TextField';
import { NudgeButton } from './NudgeButton';
import { reachLists } from './reachLists';
import { ReachRow } from './ReachRow';
import { ReachSummary } from './ReachSummary';

const SEARCHED_FROM = 30;

const NoReport = ({ live }) => <UnloadedScreen live={live} thing="report" label="Reach" parent="" />;

function Report({ subject, item }) {
    const { itemType } = subject;
    const { me } = useMembership();
    const live = useReach(itemType, item);
    const now = useNow();
    const [shown, setShown] = useState('unseen');
    const [query, setQuery] = useState('');
    const reach = live.data;
    if (!reach) return <NoReport live={live} />;

    const lists = reachLists(itemType, item, reach);
    const { people, empty } = lists.find(({ value }) => value === shown);
    const header = (
        <>
            <ReachSummary itemType={itemType} item={item} reach={reach} />
            <Chips label="Show" options={lists} value={shown} onChange={setShown} />
            {reach.audience.length >= SEARCHED_FROM && (
                <SearchBox label="Search people" value={query} onChange={setQuery} />
            )}
        </>
    );
    const nudge = peopleToNudge(reach, me).length > 0 && (
        <NudgeButton title="Nudge unseen" lastAt={reach.nudgedAt} onSend={() => nudgeUnseen(subject)} />
    );
    return (
        <DetailScreen label="Reach" parent={`${ITEM_TYPES[itemType].collection}/${item.id}`} footer={nudge}>
            <List
                data={searchPeople(people, query)}
                header={header}
                empty={people.length > 0 ? <NoMatches /> : <EmptyState {...empty} />}
                renderItem={(person) => (
                    <ReachRow
                        subject={subject}
                        person={person}
                        hasSeen={shown !== 'unseen'}
                        isAssignee={item.assigneeIds?.includes(person.id)}
                        reply={reach.replies.get(person.number)}
                        now={now}
                    />
                )}
            />
        </DetailScreen>
    );
}

function ItemReport({ subject }) {
    const live = useItem(subject);
    return live.data ? <Report subject={subject} item={live.data} /> : <NoReport live={live} />;
}

export function ReachScreen({ itemType, itemId }) {
    const { isOrganizer } = useMembership();
    const exists = isOrganizer && Object.keys(ITEM_TYPES).includes(itemType);
    return exists ? <ItemReport subject={{ itemType, itemId }} /> : <NoReport live={{ data: null }} />;
}
