import { View } from 'react-native';
import { useIsDesk } from '../../context/useIsDesk';
import { useMembership } from '../../data/membership';
import { hrefTo } from '../../data/session';
import { bylineOf } from '../../functions/domain/directory';
import { headcountOf } from '../../functions/domain/structure';
import { countPeople, formatCount, plural } from '../../functions/domain/words';
import { Avatar } from '../ui/Avatar';
import { BlueSurface } from '../ui/BlueSurface';
import { Icon, IconTile } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

// Further down, a phone's indented card has room for the words only.
const LEVELS_WITH_PORTRAIT = 4;

function FoldButton({ unit, isOpen, onToggle }) {
    return (
        <Touchable
            label={`${plural(unit.children.length, 'sub-unit')} of ${unit.name}`}
            aria-expanded={isOpen}
            onPress={onToggle}
            className="mr-[8px] min-h-[44px] min-w-[44px] flex-row items-center justify-center gap-0.5 rounded-2xl bg-well px-[6px]"
        >
            <Text variant="smallStrong" tone="soft">
                {unit.children.length}
            </Text>
            <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="soft" size={14} />
        </Touchable>
    );
}

/** A unit with its head and everyone in or below it. One that has sub-units folds them. */
export function UnitCard({ unit, ...fold }) {
    const { directory, me } = useMembership();
    const head = unit.headUserId && directory.person(unit.headUserId);
    const isMine = me.orgUnitId === unit.id;
    const hasRoom = useIsDesk() || unit.above.length < LEVELS_WITH_PORTRAIT;
    return (
        <View
            className={`flex-row items-center rounded-2xl border bg-card ${isMine ? 'border-accent' : 'border-line'}`}
        >
            <Touchable
                href={hrefTo(`structure/${unit.id}`)}
                className="flex-1 flex-row flex-wrap items-center gap-[10px] rounded-2xl py-[10px] pl-[12px] pr-[4px]"
            >
                {hasRoom && (head ? <Avatar person={head} /> : <IconTile name="person-outline" tone="soft" />)}
                <View className="shrink grow basis-20">
                    <Text variant="strong" numberOfLines={3}>
                        {unit.name}
                    </Text>
                    <Text variant="small" tone={head ? 'ink' : 'soft'} numberOfLines={1}>
                        {head ? bylineOf(head) : 'No head yet'}
                    </Text>
                    <Text variant="small" tone={isMine ? 'accent' : 'soft'}>
                        {countPeople(headcountOf(unit))}
                        {isMine && ' · yours'}
                    </Text>
                </View>
            </Touchable>
            {unit.children.length > 0 && <FoldButton unit={unit} {...fold} />}
        </View>
    );
}

/** The community itself, from which the top units hang. */
export function CommunityCard({ centered = false }) {
    const { community, directory } = useMembership();
    const unplaced = directory.active.filter((person) => !person.orgUnitId).length;
    return (
        <BlueSurface className={`rounded-2xl px-5 py-3.5 ${centered ? 'items-center' : ''}`}>
            <Text variant="heading" tone="white" level={2} className={centered ? 'text-center' : ''}>
                {community.name}
            </Text>
            <Text variant="small" tone="white">
                {countPeople(directory.active.length)}
                {unplaced > 0 && ` · ${formatCount(unplaced)} in no unit`}
            </Text>
        </BlueSurface>
    );
}
