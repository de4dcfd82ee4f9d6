import { ScrollView, View } from 'react-native';
import { useIsDesk } from '../../context/useIsDesk';
import { useNow } from '../../context/useNow';
import { formatInstant } from '../../utils/dates';
import { HomeEvents } from '../events/HomeEvents';
import { useComposeAction, Wall } from '../posts/Wall';
import { TopScreen } from '../shell/TopScreen';
import { DueTasks } from '../tasks/DueTasks';
import { Boundary } from '../ui/Boundary';
import { EmptyState } from '../ui/states';
import { GettingStarted } from './GettingStarted';

const NOTHING_COMING = (
    <EmptyState icon="calendar-outline" tone="plum" title="Nothing coming up" text="Your next event will show here." />
);

function ComingUp({ otherwise }) {
    return (
        <>
            <Boundary>
                <HomeEvents otherwise={otherwise} />
            </Boundary>
            <Boundary>
                <DueTasks />
            </Boundary>
        </>
    );
}

export function HomeScreen() {
    const isDesk = useIsDesk();
    const today = formatInstant(useNow(), 'longDay');
    const compose = useComposeAction();
    const header = (
        <>
            <GettingStarted />
            {!isDesk && <ComingUp />}
        </>
    );
    return (
        <TopScreen section="" title="Home" eyebrow={today} headline="The wall" create={compose}>
            <View className="flex-1 flex-row">
                <View className="flex-1">
                    <Wall header={header} />
                </View>
                {isDesk && (
                    <ScrollView
                        className="w-[36%] min-w-[364px] max-w-[420px] grow-0 border-l border-line"
                        contentContainerClassName="gap-4 px-6 py-7"
                    >
                        <ComingUp otherwise={NOTHING_COMING} />
                    </ScrollView>
                )}
            </View>
        </TopScreen>
    );
}
