import { useEffect, useRef, useState } from 'react';
import { draftNamed } from '../data/drafts';

const UNTOUCHED = { value: undefined, touched: false, restored: false };

/**
 * State that is saved on the device as it changes, under `name`; with no name, plain state. Until then it follows
 * `initial`, which may begin as an outdated saved copy. `restored` says that it began from an earlier draft. Key the
 * component by whatever the name depends on.
 */
export function useDraft(name, initial) {
    const [state, setState] = useState(UNTOUCHED);
    const draft = useRef(null);

    useEffect(() => {
        draft.current = name && draftNamed(name);
        draft.current?.load().then((saved) => {
            if (saved) setState((now) => (now.touched ? now : { ...now, value: saved, restored: true }));
        });
    }, [name]);

    useEffect(() => {
        // On a full device the typing stays on screen, and sending it reports the problem.
        if (state.touched) draft.current?.save(state.value).catch(() => {});
    }, [state]);

    const setValue = (next) =>
        setState((now) => ({
            ...now,
            touched: true,
            value: typeof next === 'function' ? next(now.value ?? initial) : next,
        }));

    function discard() {
        setState(UNTOUCHED);
        draft.current?.discard();
    }

    return { value: state.value ?? initial, restored: state.restored, setValue, discard };
}
