import { useRef, useState } from 'react';
import { useDraft } from '../../context/useDraft';
import { newId } from '../../data/ids';
import { check } from '../../functions/domain/fields';
import { attempt } from './toast';

const NO_CHANGES = {};

const asTyped = (values) => values;

/**
 * A form whose values, passed through `toInput`, are checked by the schema that the server uses. Errors show from the
 * first try on, each at its field, the server's too. `onSubmit(input, requestId)` gets the same request id for the
 * same input; it returns false to stay in the form. With a `draft` name the values are kept on the device till then.
 * With `isEdit` only the fields that were touched are held, so that saving undoes nobody's change to the others.
 * A field whose value is still on its way calls `setWaiting`, which turns off the `SubmitButton`.
 */
export function useForm({ initial, schema, toInput = asTyped, draft: draftName, isEdit = false, onSubmit }) {
    const draft = useDraft(draftName, isEdit ? NO_CHANGES : initial);
    const [tried, setTried] = useState(false);
    const [refused, setRefused] = useState(null);
    const [isWaiting, setWaiting] = useState(false);
    const request = useRef(null);
    const sending = useRef(null);

    const values = { ...initial, ...draft.value };
    const errors = { ...(tried && check(schema, toInput(values)).errors), ...refused };

    function set(changes) {
        setRefused(null);
        draft.setValue((current) => {
            const isTouched = ([name, value]) => name in current || value !== initial[name];
            return { ...current, ...Object.fromEntries(Object.entries(changes).filter(isTouched)) };
        });
    }

    function reset() {
        request.current = null;
        setTried(false);
        draft.discard();
    }

    function showAtField(error) {
        if (!(error.field in toInput(values))) throw error;
        setRefused({ [error.field]: error.message });
        return false;
    }

    async function send() {
        setTried(true);
        const { output } = check(schema, toInput(values));
        if (!output) return;
        const content = JSON.stringify(output);
        if (request.current?.content !== content) request.current = { id: newId(), content };
        const outcome = await Promise.resolve(onSubmit(output, request.current.id)).catch(showAtField);
        if (outcome !== false) reset();
    }

    function submit() {
        if (!sending.current) sending.current = attempt(send).finally(() => (sending.current = null));
        return sending.current;
    }

    const field = (name) => ({ value: values[name], error: errors[name], onChange: (value) => set({ [name]: value }) });

    return { values, errors, set, field, submit, reset, isWaiting, setWaiting, restored: draft.restored };
}
