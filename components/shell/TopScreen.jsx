import { createContext, use } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsDesk } from '../../context/useIsDesk';
import { Button } from '../ui/Button';
import { Masthead } from '../ui/Headline';
import { IconButton } from '../ui/IconButton';
import { PageContext } from '../ui/Page';
import { AppBar } from './AppBar';
import { PageTitle } from './PageTitle';
import { SyncBanner } from './SyncBanner';
import { DOCK_SPACE, TabDock } from './TabDock';
import { useAndroidBack } from './useAndroidBack';

const HOME = '';

/** True inside the narrow list that stands beside a detail screen at a desk. */
export const InPaneContext = createContext(false);

/**
 * The first screen of a `section`. Its child is a `Page` or a `List`, which the masthead leads. `create` is its one
 * create action: `{ label }` with an `href` or an `onPress`.
 */
export function TopScreen({ section, title, eyebrow, headline, actions, create, wide = false, children }) {
    const isDesk = useIsDesk();
    const inPane = use(InPaneContext);
    const insets = useSafeAreaInsets();
    useAndroidBack(section === HOME || inPane ? null : HOME);

    const masthead = (
        <Masthead eyebrow={eyebrow} headline={headline}>
            {actions}
            {isDesk &&
                create &&
                (inPane ? (
                    <IconButton icon="add" look="filled" {...create} />
                ) : (
                    <Button icon="add" title={create.label} {...create} />
                ))}
        </Masthead>
    );
    const page = {
        masthead: isDesk ? <View className="pt-2.5">{masthead}</View> : masthead,
        column: `${wide ? 'max-w-wide' : 'max-w-column'} ${isDesk && !inPane ? 'px-8' : 'px-4'}`,
        bottomSpace: insets.bottom + (isDesk ? 32 : DOCK_SPACE),
    };

    return (
        <View className="flex-1 bg-page">
            {!inPane && <PageTitle title={title} />}
            <KeyboardAvoidingView behavior="padding" className="flex-1">
                {!isDesk && (
                    <View style={{ paddingTop: insets.top }}>
                        <AppBar />
                        <SyncBanner />
                    </View>
                )}
                <PageContext value={page}>{children}</PageContext>
            </KeyboardAvoidingView>
            {!isDesk && <TabDock section={section} create={create} />}
        </View>
    );
}
