import { partition } from 'es-toolkit/array';
import { router } from 'expo-router';
import { useState } from 'react';
import { useNow } from '../../context/useNow';
import { useMembership } from '../../data/membership';
import { useConversations } from '../../data/messages';
import { hrefTo } from '../../data/session';
import { canStartChat, directThreadId } from '../../functions/domain/chat';
import { searchPeople } from '../../functions/domain/directory';
import { isOrganizer } from '../../functions/domain/permissions';
import { STAMPS_KEPT } from '../../functions/domain/unread';
import { fold, search } from '../../functions/domain/words';
import { PersonSheet } from '../members/PeopleSheet';
import { TopScreen } from '../shell/TopScreen';
import { useOpenId } from '../shell/useOpenId';
import { List } from '../ui/List';
import { EmptyState, NoMatches } from '../ui/states';
import { SearchBox } from '../ui/TextField';
import { describeThread } from './describeThread';
import { ThreadRow } from './ThreadRow';

const NOTHING_SAID = (
    <EmptyState
        icon="chatbubbles-outline"
        tone="warn"
        title="No messages yet"
        text="Open a chat above to say hello, or press + to write to one person."
    />
);

/** The conversations that match, and then the people who do, whether or not a thread with them is loaded. */
function find(query, conversations, membership) {
    const { community, me, directory } = membership;
    const found = search(conversations, query, ({ id }) => fold(describeThread(id, membership).name));
    const foundIds = new Set(found.map(({ id }) => id));
    const people = searchPeople(directory.active, query)
        .filter((person) => canStartChat(community, me, person))
        .map((person) => ({ id: directThreadId(me.id, person.id) }));
    return [...found, ...people.filter(({ id }) => !foundIds.has(id))];
}

function NewMessageSheet({ onClose }) {
    const { community, me, directory, can } = useMembership();
    const people = directory.active.filter((person) => canStartChat(community, me, person));
    return (
        <PersonSheet
            title={can('startDirectChat') ? 'New message' : 'Message an organizer'}
            people={partition(people, isOrganizer).flat()}
            onPick={(person) => router.push(hrefTo(`chat/${directThreadId(me.id, person.id)}`))}
            onClose={onClose}
        />
    );
}

function eyebrowFor(unread) {
    if (unread === 0) return 'All caught up';
    return unread < STAMPS_KEPT ? `${unread} unread` : 'Lots unread';
}

export function ThreadsScreen() {
    const membership = useMembership();
    const conversations = useConversations();
    const openId = useOpenId();
    const now = useNow();
    const [query, setQuery] = useState('');
    const [picking, setPicking] = useState(false);
    const { data, confirmed, unreadTotal } = conversations;
    const isSearching = query.trim() !== '';
    return (
        <TopScreen
            section="chat"
            title="Chat"
            eyebrow={eyebrowFor(unreadTotal)}
            headline="Let’s talk"
            create={{ label: 'New message', onPress: () => setPicking(true) }}
        >
            <List
                live={conversations}
                data={data && isSearching ? find(query, data, membership) : data}
                header={<SearchBox label="Search chats and people" value={query} onChange={setQuery} />}
                empty={<NoMatches />}
                footer={confirmed && !isSearching && data?.[0].lastAt === 0 && NOTHING_SAID}
                renderItem={(thread) => <ThreadRow thread={thread} isOpen={thread.id === openId} now={now} />}
            />
            {picking && <NewMessageSheet onClose={() => setPicking(false)} />}
        </TopScreen>
    );
}
