import { useEffect, useRef } from 'react';

/**
 * When it turns `active`, the keyboard carries on in its parent: where it last was there, or else at the top. Without
 * it, the way from a link to what it opened leads through the rest of the rail and the whole list.
 */
export function KeyboardStart({ active }) {
    const start = useRef(null);
    const last = useRef(null);

    useEffect(() => {
        const area = start.current.parentElement;
        const remember = ({ target }) => (last.current = target);
        area.addEventListener('focusin', remember);
        return () => area.removeEventListener('focusin', remember);
    }, []);

    useEffect(() => {
        // A page that has just loaded begins at its top, like any other.
        const isUntouched = navigator.userActivation?.hasBeenActive === false;
        if (!active || isUntouched || start.current.parentElement.contains(document.activeElement)) return;
        (last.current?.isConnected ? last : start).current.focus({ preventScroll: true });
    }, [active]);

    return <div ref={start} tabIndex={-1} className="outline-none" />;
}
