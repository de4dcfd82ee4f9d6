import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { Unseen } from './Unseen';

export const INPUT_TEXT = 'font-grotesk-medium text-[1rem] text-ink web:placeholder:font-grotesk';

export function fieldBox({ error, focused }) {
    const edge = error
        ? 'border-2 border-bad px-[15px]'
        : focused
          ? 'border-2 border-accent px-[15px]'
          : 'border border-line px-[16px] py-px';
    return `min-h-[52px] flex-row items-center gap-2.5 rounded-2xl bg-card ${edge}`;
}

export function FieldError({ error }) {
    if (!error) return null;
    return (
        <View role="alert" className="flex-row items-center gap-2">
            <Icon name="alert-circle" tone="bad" />
            <Text variant="smallStrong" tone="bad" className="flex-1">
                {error}
            </Text>
        </View>
    );
}

/** A label above a control, and its error or hint below. */
export function Field({ label, note, error, hint, children }) {
    return (
        <View className="gap-1.5">
            <View className="flex-row justify-between gap-3">
                <Text variant="label" tone="soft" className="shrink">
                    {label}
                </Text>
                {note}
            </View>
            {children}
            <FieldError error={error} />
            {!error && Boolean(hint) && (
                <Text variant="small" tone="soft">
                    {hint}
                </Text>
            )}
        </View>
    );
}

/** A control that looks like a field and opens a picker. It shows `text`, or its children. */
export function PickerBox({ label, icon, text, error, onPress, className = '', children }) {
    return (
        <Touchable
            label={children ? undefined : `${label}: ${text}`}
            onPress={onPress}
            className={`${fieldBox({ error })} ${className}`}
        >
            {icon && <Icon name={icon} />}
            {children && <Unseen>{label}:</Unseen>}
            {children ?? <Text className="flex-1 py-2">{text}</Text>}
        </Touchable>
    );
}
