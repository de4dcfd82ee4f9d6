import { useRef, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { usePalette } from '../../context/ThemeContext';
import { useOnline } from '../../data/network';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONES } from './tones';
import { Touchable } from './Touchable';

const LOOKS = {
    filled: (tone = 'accent') => ({ box: `border-transparent ${TONES[tone].fill}`, ink: 'white' }),
    outline: (tone = 'ink') => ({ box: 'border-line bg-page', ink: tone }),
    glass: () => ({ box: 'border-white/40 bg-black/10', ink: 'white' }),
};

/**
 * While the promise from `onPress` is open the button is busy and takes no second press. With `needsNetwork` it is
 * off, and says why, while the device is offline.
 */
export function Button({
    title,
    icon,
    look = 'filled',
    tone,
    needsNetwork,
    disabled,
    onPress,
    tight,
    className = '',
    ...props
}) {
    const [busy, setBusy] = useState(false);
    const pressed = useRef(false);
    const offline = !useOnline() && needsNetwork;
    const colors = usePalette();
    const { box, ink } = LOOKS[look](tone);

    function press() {
        if (pressed.current) return undefined;
        const work = onPress?.();
        if (!work?.finally) return undefined;
        pressed.current = true;
        setBusy(true);
        return work.finally(() => {
            pressed.current = false;
            setBusy(false);
        });
    }

    const isOff = Boolean(disabled || offline);
    return (
        <Touchable
            onPress={press}
            disabled={isOff}
            aria-busy={busy}
            style={isOff && { opacity: 0.5 }}
            className={`min-h-12 flex-row items-center justify-center gap-1.5 rounded-2xl border py-2 ${tight ? 'px-2' : 'px-5'} ${box} ${className}`}
            {...props}
        >
            {busy ? (
                <ActivityIndicator size="small" color={colors[ink]} aria-hidden />
            ) : (
                icon && <Icon name={icon} tone={ink} />
            )}
            <Text variant="button" tone={ink} className="shrink text-center">
                {offline ? `${title} · offline` : title}
            </Text>
        </Touchable>
    );
}

/** An action that reads as a few blue words. */
export function TextButton({ title, tone = 'accent', className = '', ...props }) {
    return (
        <Touchable className={`min-h-11 min-w-11 items-center justify-center rounded-xl ${className}`} {...props}>
            <Text variant="smallStrong" tone={tone}>
                {title}
            </Text>
        </Touchable>
    );
}
