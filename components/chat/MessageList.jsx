import { useMessages } from '../../data/messages';
import { timelineOf } from '../../functions/domain/timeline';
import { startOfDay } from '../../utils/dates';
import { Page } from '../ui/Page';
import { EmptyState, Unloaded } from '../ui/states';
import { Timeline } from './Timeline';
import { useReading } from './useReading';

export function MessageList({ threadId, isDirect }) {
    const messages = useMessages(threadId);
    const isNew = useReading(threadId, messages);
    const { data, hasMore, loadMore } = messages;

    if (data?.length > 0) {
        const rows = timelineOf(data, { hasMore, isNew, dayOf: startOfDay });
        return <Timeline threadId={threadId} rows={rows} hasMore={hasMore} loadMore={loadMore} />;
    }
    const readers = isDirect
        ? 'Nobody else can open this chat, not even an admin.'
        : 'Everyone here can read what you write, and so can those who join later.';
    return (
        <Page>
            {data ? (
                <EmptyState icon="chatbubbles-outline" tone="warn" title="Say hello" text={readers} />
            ) : (
                <Unloaded live={messages} thing="chat" />
            )}
        </Page>
    );
}
