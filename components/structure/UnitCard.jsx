import { View } from 'react-native';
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

function FoldButton({ unit, isOpen, onToggle }) {
    return (
        <Touchable
            label={`${plural(unit.children.length, 'sub-unit')} of ${unit.name}`}
            aria-expanded={isOpen}
            onPress={onToggle}
            className="mr-2 min-h-11 min-w-11 flex-row items-center justify-center gap-0.5 rounded-2xl bg-well px-1.5"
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
    return (
        <View
            className={`flex-row items-center rounded-[22px] border bg-card ${isMine ? 'border-accent' : 'border-line'}`}
        >
            <Touchable
                href={hrefTo(`structure/${unit.id}`)}
                className="flex-1 flex-row items-center gap-2.5 rounded-[22px] py-2.5 pl-3 pr-1"
            >
                {head ? <Avatar person={head} /> : <IconTile name="person-outline" tone="soft" />}
                <View className="flex-1">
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
export function CommunityCard({ className = '' }) {
    const { community, directory } = useMembership();
    const unplaced = directory.active.filter((person) => !person.orgUnitId).length;
    return (
        <BlueSurface className={`rounded-[22px] px-5 py-3.5 ${className}`}>
            <Text variant="heading" tone="white" level={2}>
                {community.name}
            </Text>
            <Text variant="small" tone="white">
                {countPeople(directory.active.length)}
                {unplaced > 0 && ` · ${formatCount(unplaced)} in no unit`}
            </Text>
        </BlueSurface>
    );
}
