import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useIsDesk } from '../../context/useIsDesk';
import { Icon } from './Icon';
import { FLOATING } from './shadows';
import { Text } from './Text';
import { resumeToast } from './toast';
import { TONES } from './tones';

function ToastCard({ icon, tone, text1, isVisible }) {
    if (!isVisible) return null;
    return (
        <View
            role="alert"
            className={`mx-4 max-w-[440px] flex-row items-center gap-3 rounded-2xl px-4 py-3 ${TONES[tone].fill}`}
            style={FLOATING}
        >
            <Icon name={icon} tone="white" size={22} />
            <Text variant="strong" tone="white" className="shrink">
                {text1}
            </Text>
        </View>
    );
}

const CARDS = {
    success: (props) => <ToastCard icon="checkmark-circle" tone="good" {...props} />,
    error: (props) => <ToastCard icon="alert-circle" tone="bad" {...props} />,
};

/** The host that was mounted last shows the toasts. An overlay has its own, and hands its toast on as it closes. */
export function ToastHost({ inOverlay = false }) {
    useEffect(() => (inOverlay ? resumeToast : undefined), [inOverlay]);
    // Clear of the bar on a phone, and of the panes' headings and footers at a desk.
    const position = useIsDesk() ? 'bottom' : 'top';
    return <Toast config={CARDS} position={position} topOffset={useSafeAreaInsets().top + 68} bottomOffset={96} />;
}
