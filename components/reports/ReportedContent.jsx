import { View } from 'react-native';
import { useMembership } from '../../data/membership';
import { EVERYONE_KEY } from '../../functions/domain/audience';
import { partnerIn } from '../../functions/domain/chat';
import { PersonRow } from '../members/PersonRow';
import { PhotoMosaic } from '../photos/PhotoMosaic';
import { Text } from '../ui/Text';

const PLACES = { posts: 'On a wall', tasks: 'On a task', albums: 'In an album' };

function placeOf({ path, authorId }, groups) {
    const [collection, parentId] = path.split('/');
    if (collection in PLACES) return PLACES[collection];
    if (partnerIn(parentId, authorId)) return 'In a direct chat. You see only this message.';
    if (parentId === EVERYONE_KEY) return 'In the chat for everyone';
    return `In the chat of ${groups.find(parentId)?.name ?? 'a deleted group'}`;
}

/** What was reported, as it was then. Its links can't be followed, since they may be what is wrong with it. */
export function ReportedContent({ report }) {
    const { directory, groups } = useMembership();
    return (
        <View className="gap-1 rounded-[20px] border border-line bg-page px-3.5 pb-3.5 pt-1">
            <PersonRow person={directory.person(report.authorId)} detail={placeOf(report, groups)} divided={false} />
            {report.body !== '' && <Text selectable>{report.body}</Text>}
            <PhotoMosaic photos={report.photos} />
        </View>
    );
}
