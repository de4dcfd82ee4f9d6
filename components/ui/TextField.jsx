import { useState } from 'react';
import { Platform, TextInput, View } from 'react-native';
import { usePalette } from '../../context/ThemeContext';
import { formatCount } from '../../functions/domain/words';
import { Field, fieldBox, INPUT_TEXT } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';

const LINE_HEIGHT = 22;

// A phone's text box grows with its text by itself.
const GROWING = Platform.select({ web: { fieldSizing: 'content', maxHeight: '50vh' } });

export const EMAIL_KEYBOARD = { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false };

/** A text box without a visible label. `lines` makes it multi-line and that tall at least. */
export function TextBox({ label, icon, error, lines, onChange, onSubmit, className = '', trailing, style, ...input }) {
    const [focused, setFocused] = useState(false);
    return (
        <View className={`${fieldBox({ error, focused })} ${className}`}>
            {icon && <Icon name={icon} tone="soft" />}
            <TextInput
                aria-label={label}
                aria-invalid={Boolean(error)}
                multiline={Boolean(lines)}
                // iOS lifts a box above the keyboard only if the box does not scroll by itself.
                scrollEnabled={Boolean(style?.maxHeight)}
                textAlignVertical={lines ? 'top' : 'center'}
                placeholderTextColor={usePalette().soft}
                onChangeText={onChange}
                onSubmitEditing={onSubmit}
                onFocus={() => setFocused(true)}
                onBlur={() => setFocused(false)}
                className={`min-w-0 flex-1 py-3 web:text-ellipsis web:outline-none ${INPUT_TEXT}`}
                style={{ ...(lines && { ...GROWING, minHeight: lines * LINE_HEIGHT + 24 }), ...style }}
                {...input}
            />
            {trailing}
        </View>
    );
}

/** It shows only as the limit comes near. */
export function Counter({ length, limit = Infinity }) {
    if (length <= 0.8 * limit) return null;
    return (
        <Text variant="nameTag" tone={length > limit ? 'bad' : 'soft'}>
            {formatCount(length)} / {formatCount(limit)}
        </Text>
    );
}

/** Text past `limit` is counted and refused on saving, never cut off. */
export function TextField({ hint, limit, ...box }) {
    const counter = <Counter length={box.value.length} limit={limit} />;
    return (
        <Field label={box.label} error={box.error} hint={hint} note={counter}>
            <TextBox {...box} />
        </Field>
    );
}

export function SearchBox({ label, ...box }) {
    return (
        <TextBox
            label={label}
            placeholder={label}
            icon="search-outline"
            inputMode="search"
            autoCapitalize="none"
            autoCorrect={false}
            {...box}
        />
    );
}
