import { Image, KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import mark from '../../assets/images/mark.png';
import { useIsDesk } from '../../context/useIsDesk';
import { BlueSurface } from '../ui/BlueSurface';
import { Glow } from '../ui/Glow';
import { Headline, Masthead } from '../ui/Headline';
import { IconTile } from '../ui/Icon';
import { Unloaded } from '../ui/states';
import { Text } from '../ui/Text';
import { PageTitle } from './PageTitle';
import { SyncBanner } from './SyncBanner';

const PROMISES = [
    ['calendar-outline', 'Plan an event and watch the answers arrive'],
    ['checkbox-outline', 'Share out the work, and see it get done'],
    ['chatbubbles-outline', 'Post, chat and know who you reached'],
];

const Mark = ({ size }) => <Image source={mark} alt="" aria-hidden style={{ width: size, height: size }} />;

function Pitch() {
    return (
        <BlueSurface role="complementary" className="w-[42%] justify-center gap-5 p-14">
            <Text variant="title" tone="white" className="mb-3">
                {'A good turn done.\nA good turnout.'}
            </Text>
            {PROMISES.map(([icon, promise]) => (
                <View key={icon} className="flex-row items-center gap-4">
                    <IconTile name={icon} tone="white" />
                    <Text tone="white" className="flex-1">
                        {promise}
                    </Text>
                </View>
            ))}
        </BlueSurface>
    );
}

/** A screen outside any community. */
export function WelcomeScreen({ title, eyebrow, headline, children }) {
    const isDesk = useIsDesk();
    const insets = useSafeAreaInsets();
    return (
        <View className="flex-1 flex-row bg-page">
            <PageTitle title={title} />
            {isDesk && <Pitch />}
            <KeyboardAvoidingView role="main" behavior="padding" className="flex-1 overflow-hidden">
                <Glow />
                <View style={{ paddingTop: insets.top }}>
                    <SyncBanner />
                </View>
                <ScrollView
                    keyboardShouldPersistTaps="handled"
                    contentContainerClassName={`grow items-center px-5 ${isDesk ? 'justify-center py-8' : 'py-5'}`}
                >
                    <View className="w-full max-w-[440px] gap-4" style={{ paddingBottom: insets.bottom }}>
                        <View className={`flex-row flex-wrap items-center gap-2.5 ${isDesk ? 'mb-6' : ''}`}>
                            <Mark size={44} />
                            <Headline lead="Good" accent="turn" />
                        </View>
                        <Masthead eyebrow={eyebrow} headline={headline} />
                        {children}
                    </View>
                </ScrollView>
            </KeyboardAvoidingView>
        </View>
    );
}

/** The mark alone while something that every screen needs is loading, and the problem if it cannot. */
export function Opening({ live, children }) {
    if (live?.problem) {
        return (
            <WelcomeScreen title="Not connected" eyebrow="Connection" headline="One moment">
                <Unloaded live={live} />
                {children}
            </WelcomeScreen>
        );
    }
    return (
        <View role="progressbar" aria-label="Opening Goodturn" className="flex-1 items-center justify-center bg-page">
            <Mark size={72} />
        </View>
    );
}
