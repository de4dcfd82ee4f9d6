import { router } from 'expo-router';
import { Pressable } from 'react-native';
import { attempt } from './toast';

const FEEDBACK =
    'web:hover:brightness-[0.97] web:dark:hover:brightness-110 active:opacity-70 web:outline-2 web:outline-offset-2 web:outline-accent web:focus-visible:outline';

const TOGGLES = ['checkbox', 'radio', 'switch', 'tab'];

/** Whatever can be pressed. With `href` it is a real link. If `onPress` fails, the person is told. */
export function Touchable({ href, onPress, label, role = href ? 'link' : 'button', className = '', ...props }) {
    function press(event) {
        if (href && (event?.metaKey || event?.ctrlKey || event?.shiftKey)) return;
        if (onPress) attempt(onPress);
        if (!href) return;
        event?.preventDefault();
        router.navigate(href);
    }

    // react-native-web presses only buttons on Space.
    function pressOnSpace(event) {
        if (event.key !== ' ' || props.disabled) return;
        event.preventDefault();
        press(event);
    }

    return (
        <Pressable
            role={role}
            href={href}
            aria-label={label}
            onPress={press}
            onKeyDown={TOGGLES.includes(role) ? pressOnSpace : undefined}
            className={`${FEEDBACK} ${className}`}
            {...props}
        />
    );
}
