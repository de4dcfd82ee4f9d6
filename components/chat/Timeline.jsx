import { useEffect, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import { useOnline } from '../../data/network';
import { IconButton } from '../ui/IconButton';
import { List } from '../ui/List';
import { FLOATING } from '../ui/shadows';
import { Text } from '../ui/Text';
import { MessageRow } from './MessageRow';

const SCREENS_AHEAD = 1.5;

const KEYBOARD = Platform.select({ native: { keyboardDismissMode: 'on-drag' } });

/** It keeps its height when it has nothing to say, so that the messages below it never move. */
function TopLine({ hasMore }) {
    const older = useOnline() ? 'Loading older messages…' : 'Older messages need a connection';
    return (
        <View className="h-10 justify-end">
            {hasMore && (
                <Text variant="small" tone="soft" numberOfLines={1} className="text-center">
                    {older}
                </Text>
            )}
        </View>
    );
}

/** A thread's `rows`. It opens at the first new one, follows the newest, and loads older ones ahead of the reader. */
export function Timeline({ threadId, rows, hasMore, loadMore }) {
    const list = useRef(null);
    const [isPlaced, setPlaced] = useState(false);
    const [near, setNear] = useState({ start: false, end: true });
    const firstNewId = rows.find((row) => row.newCount > 0)?.id;
    const sendingId = rows.at(-1)?.message.sending && rows.at(-1).id;

    useEffect(() => {
        if (!isPlaced) return undefined;
        const { getState } = list.current;
        const update = () => setNear({ start: getState().isNearStart, end: getState().isNearEnd });
        const stops = ['isNearStart', 'isNearEnd'].map((edge) => getState().listen(edge, update));
        update();
        return () => stops.forEach((stop) => stop());
    }, [isPlaced]);

    useEffect(() => {
        if (near.start) loadMore();
    }, [near.start, loadMore]);

    useEffect(() => {
        const showFirstNew = () => list.current?.scrollToKey({ key: firstNewId, animated: false });
        // A long jump goes by estimated heights, and a second one by the measured.
        if (isPlaced && firstNewId) showFirstNew().then(showFirstNew);
    }, [isPlaced, firstNewId]);

    useEffect(() => {
        if (sendingId) list.current.scrollToEnd({ animated: false });
    }, [sendingId]);

    return (
        <>
            <List
                ref={list}
                data={rows}
                header={<TopLine hasMore={hasMore} />}
                renderItem={(row) => <MessageRow threadId={threadId} {...row} />}
                alignItemsAtEnd
                initialScrollAtEnd
                maintainScrollAtEnd
                maintainVisibleContentPosition
                {...KEYBOARD}
                onStartReachedThreshold={SCREENS_AHEAD}
                onReady={() => setPlaced(true)}
            />
            {!near.end && (
                <IconButton
                    icon="arrow-down"
                    label="Go to the newest message"
                    className="absolute bottom-4 right-4"
                    style={FLOATING}
                    onPress={() => list.current.scrollToEnd({ animated: false })}
                />
            )}
        </>
    );
}
