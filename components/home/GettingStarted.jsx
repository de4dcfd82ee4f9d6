import { View } from 'react-native';
import { useDraft } from '../../context/useDraft';
import { useHasEvents } from '../../data/events';
import { usePendingInvites } from '../../data/invites';
import { useMembership } from '../../data/membership';
import { hrefTo } from '../../data/session';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Meter } from '../ui/Meter';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

const STEPS = {
    community: { title: 'Create your community' },
    people: {
        title: 'Invite volunteers',
        detail: 'By e-mail, spreadsheet or code',
        icon: 'person-add-outline',
        tone: 'accent',
        path: 'roster/invite',
    },
    group: {
        title: 'Make a group',
        detail: 'A team, a place or a project',
        icon: 'people-outline',
        tone: 'warn',
        path: 'groups',
    },
    event: {
        title: 'Plan an event',
        detail: 'See who is coming',
        icon: 'calendar-outline',
        tone: 'plum',
        path: 'events/new',
    },
};

function Step({ step: { title, detail, icon, tone, path }, isDone }) {
    if (isDone) return <Row leading={<IconTile name="checkmark" tone="good" />} title={title} detail="Done" />;
    return <Row leading={<IconTile name={icon} tone={tone} />} title={title} detail={detail} href={hrefTo(path)} />;
}

function Checklist() {
    const { directory, groups } = useMembership();
    const hidden = useDraft('getting-started-hidden', false);
    const hasMembers = directory.active.length > 1;
    const invites = usePendingInvites({ enabled: !hasMembers, limit: 1 });
    const hasEvents = useHasEvents();

    const done = {
        community: true,
        people: hasMembers || invites.data?.length > 0,
        group: groups.all.length > 0,
        event: hasEvents,
    };
    const total = Object.keys(STEPS).length;
    const count = Object.values(done).filter(Boolean).length;
    if (hidden.value || hasEvents === undefined || count === total) return null;

    // Once the community is under way, what is done makes room for the wall.
    const shown = Object.keys(STEPS).filter((name) => count === 1 || !done[name]);
    return (
        <Card>
            <View className="-mr-2.5 -mt-2.5 flex-row items-center">
                <Text variant="label" tone="accent" level={2} className="flex-1">
                    Get started
                </Text>
                <Text variant="strong">
                    {count} of {total}
                </Text>
                <IconButton icon="close" label="Hide this list" look="bare" onPress={() => hidden.setValue(true)} />
            </View>
            <Meter parts={[{ tone: 'accent', value: count }]} total={total} />
            <View className="-mb-2 mt-3.5">
                {shown.map((name) => (
                    <Step key={name} step={STEPS[name]} isDone={done[name]} />
                ))}
            </View>
        </Card>
    );
}

/** The first steps of a new admin, until all are done. */
export const GettingStarted = () => useMembership().isAdmin && <Checklist />;
