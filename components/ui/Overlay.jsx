import { useEffect, useState } from 'react';
import { KeyboardAvoidingView, Modal, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastHost } from './ToastHost';

// iOS presents nothing, neither an overlay nor a picker, until the one before it has gone.
const HANDOVER = Platform.OS === 'ios' ? 100 : 0;

export const afterOverlay = (work) => setTimeout(work, HANDOVER);

/** A layer over the whole app that traps the focus, and closes on Escape or Android's Back. */
export function Overlay({ label, onClose, children }) {
    const [visible, setVisible] = useState(HANDOVER === 0);
    useEffect(() => {
        const timer = afterOverlay(() => setVisible(true));
        return () => clearTimeout(timer);
    }, []);
    return (
        <Modal
            visible={visible}
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={label}
            onRequestClose={onClose}
        >
            <KeyboardAvoidingView behavior="padding" className="flex-1 bg-black/50 dark:bg-black/75">
                {children}
            </KeyboardAvoidingView>
            <ToastHost inOverlay />
        </Modal>
    );
}

/** The area around a dialog or sheet. It takes no focus, since Close and Escape do the same. */
export function Backdrop({ onPress }) {
    return (
        <View
            aria-hidden
            className="absolute inset-0"
            onStartShouldSetResponder={() => true}
            onResponderRelease={onPress}
        />
    );
}

export function Dialog({ label, onClose, width = 520, children }) {
    const insets = useSafeAreaInsets();
    return (
        <Overlay label={label} onClose={onClose}>
            <View
                className="flex-1 items-center justify-center p-5"
                style={{ marginTop: insets.top, marginBottom: insets.bottom }}
            >
                <Backdrop onPress={onClose} />
                <View
                    className="max-h-full w-full overflow-hidden rounded-card border border-line bg-page"
                    style={{ maxWidth: width }}
                >
                    {children}
                </View>
            </View>
        </Overlay>
    );
}
