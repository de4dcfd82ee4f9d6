import { useGlobalSearchParams, useSegments } from 'expo-router';
import { View } from 'react-native';
import { useIsDesk } from '../../context/useIsDesk';
import { deferred } from '../ui/deferred';
import { Glow } from '../ui/Glow';
import { EmptyState } from '../ui/states';
import { KeyboardStart } from './KeyboardStart';
import { PageTitle } from './PageTitle';
import { useCurrentSection } from './sections';
import { InPaneContext } from './TopScreen';
import { OpenIdContext } from './useOpenId';

/** The sections whose list stays beside their other screens at a desk. `param` holds the open item's id. */
const PANES = {
    events: {
        name: 'Events',
        param: 'event',
        Screen: deferred(() => import('../events/screens'), 'EventsScreen'),
        prompt: {
            icon: 'calendar-outline',
            tone: 'plum',
            title: 'Choose an event',
            text: 'Its details and who is coming show here.',
        },
    },
    tasks: {
        name: 'Tasks',
        param: 'task',
        Screen: deferred(() => import('../tasks/screens'), 'TasksScreen'),
        prompt: {
            icon: 'checkbox-outline',
            tone: 'good',
            title: 'Choose a task',
            text: 'Its steps and comments show here.',
        },
    },
    chat: {
        name: 'Chat',
        param: 'thread',
        Screen: deferred(() => import('../chat/screens'), 'ThreadsScreen'),
        prompt: {
            icon: 'chatbubbles-outline',
            tone: 'warn',
            title: 'Choose a conversation',
            text: 'Write to everyone, a group or one person.',
        },
    },
    approvals: {
        name: 'Approvals',
        param: 'request',
        Screen: deferred(() => import('../approvals/screens'), 'ApprovalsScreen'),
        prompt: {
            icon: 'shield-checkmark-outline',
            tone: 'good',
            title: 'Choose a request',
            text: 'Its steps and decisions show here.',
        },
    },
};

/** Whether a route is such a section's first, where at a desk there is only the list to work in. */
export const waitsBesideList = (routeName) => routeName.replace('/index', '') in PANES;

export function ListPane() {
    const section = useCurrentSection();
    const isAtStart = useSegments().at(-1) === section;
    const pane = PANES[section];
    const params = useGlobalSearchParams();
    if (!pane) return null;
    return (
        <View key={section} className="w-[36%] min-w-[396px] max-w-[420px] border-r border-line">
            <KeyboardStart active={isAtStart} />
            <InPaneContext value>
                <OpenIdContext value={params[pane.param] ?? params.item}>
                    <pane.Screen />
                </OpenIdContext>
            </InPaneContext>
        </View>
    );
}

/** Such a section's first screen: its list on a phone, and at a desk the space that waits beside the list. */
export function SectionStart({ section }) {
    const { Screen, name, prompt } = PANES[section];
    if (!useIsDesk()) return <Screen />;
    return (
        <View className="flex-1 justify-center bg-page">
            <PageTitle title={name} />
            <Glow />
            <EmptyState {...prompt} />
        </View>
    );
}
