import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { useIsDesk } from '../../context/useIsDesk';

// The dialog notes where the focus came from, and a list draws its header, just after they appear.
const SETTLING = 50;
const TEXT_BOX = 'textarea, input:not([type=date], [type=time])';

/** At a desk, moves a dialog's focus on from Close if a text box comes next. Returns the ref for the bar that holds Close. */
export function useFirstField() {
    const bar = useRef(null);
    const hasKeyboard = useIsDesk() && Platform.OS === 'web';
    useEffect(() => {
        if (!hasKeyboard) return undefined;
        const timer = setTimeout(() => {
            const first = bar.current?.nextElementSibling.querySelector('input, textarea, a, button, [aria-checked]');
            if (first?.matches(TEXT_BOX) && bar.current.contains(document.activeElement)) first.focus();
        }, SETTLING);
        return () => clearTimeout(timer);
    }, [hasKeyboard]);
    return bar;
}
