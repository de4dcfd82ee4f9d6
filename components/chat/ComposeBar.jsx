import { useRef, useState } from 'react';
import { Platform, TextInput, View } from 'react-native';
import { usePalette } from '../../context/ThemeContext';
import { useDraft } from '../../context/useDraft';
import { useIsDesk } from '../../context/useIsDesk';
import { check, text } from '../../functions/domain/fields';
import { LIMITS } from '../../functions/domain/limits';
import { knock } from '../../utils/haptics';
import { AddPhotoButton } from '../photos/AddPhotoButton';
import { PhotoStrip } from '../photos/PhotoStrip';
import { FieldError, INPUT_TEXT } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { Counter } from '../ui/TextField';
import { attempt } from '../ui/toast';

const BLANK = { body: '', photos: [] };
const bodySchema = text(LIMITS.message);

// Enter also confirms a word in Chinese and Japanese typing, where Safari tells only by the key code.
const IME_KEY_CODE = 229;
const isSendKey = ({ key, shiftKey, keyCode }) => key === 'Enter' && !shiftKey && keyCode !== IME_KEY_CODE;

/**
 * The bar at the foot of a conversation. What is typed stays under the `draft` name until `onSend({ body, photos })`
 * has taken it. Key it by whatever that name depends on.
 */
export function ComposeBar({ label, draft: draftName, withPhotos = false, autoFocus = false, onSend }) {
    const draft = useDraft(draftName, BLANK);
    const [isPreparing, setPreparing] = useState(false);
    const input = useRef(null);
    const isDesk = useIsDesk();
    const colors = usePalette();
    const { body, photos } = draft.value;
    const { output: trimmed, errors } = check(bodySchema, body);
    const isReady = !errors && !isPreparing && (trimmed !== '' || photos.length > 0);
    const change = (changes) => draft.setValue((now) => ({ ...now, ...changes }));
    const addPhotos = (added) => draft.setValue((now) => ({ ...now, photos: [...now.photos, ...added] }));

    function send() {
        if (!isReady) return undefined;
        // Cleared before it is saved, so that a quick typist's next letters are not cleared with it.
        draft.discard();
        input.current.focus();
        knock();
        return onSend({ body: trimmed, photos }).catch((error) => {
            draft.setValue((now) => ({ body: body + now.body, photos }));
            throw error;
        });
    }

    function sendOnEnter(event) {
        if (!isSendKey(event)) return;
        event.preventDefault();
        attempt(send);
    }

    return (
        <>
            {withPhotos && <PhotoStrip photos={photos} onChange={(kept) => change({ photos: kept })} />}
            <FieldError error={errors?.form} />
            {errors && <Counter length={body.length} limit={LIMITS.message} />}
            <View className="flex-row items-end gap-2.5">
                {withPhotos && (
                    <AddPhotoButton room={LIMITS.photos - photos.length} onAdd={addPhotos} onPreparing={setPreparing} />
                )}
                <TextInput
                    ref={input}
                    multiline
                    rows={Platform.select({ web: 1 })}
                    autoFocus={autoFocus}
                    aria-label={label}
                    aria-invalid={Boolean(errors)}
                    placeholder={label}
                    placeholderTextColor={colors.soft}
                    value={body}
                    onChangeText={(typed) => change({ body: typed })}
                    onKeyPress={isDesk ? sendOnEnter : undefined}
                    className={`max-h-36 min-h-[44px] min-w-0 flex-1 rounded-2xl border border-line bg-page px-4 py-2.5 focus:border-accent web:outline-none web:[field-sizing:content] ${INPUT_TEXT}`}
                />
                <IconButton icon="arrow-up" label="Send" look="filled" disabled={!isReady} onPress={send} />
            </View>
        </>
    );
}
