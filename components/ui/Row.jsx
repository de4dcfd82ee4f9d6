import { View } from 'react-native';
import { hasLargeText } from './hasLargeText';
import { Icon } from './Icon';
import { Text } from './Text';
import { textScale } from './textScale';
import { Touchable } from './Touchable';

const ROOM_FOR_A_WORD = 80;

/** A row's words beside what trails them. Under large text that moves below, where it would squeeze them. */
function Abreast({ trailing, children }) {
    if (!hasLargeText()) {
        return (
            <>
                <View className="min-w-[35%] flex-1">{children}</View>
                {trailing}
            </>
        );
    }
    return (
        <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
            <View className="shrink grow" style={{ flexBasis: ROOM_FOR_A_WORD * textScale() }}>
                {children}
            </View>
            {trailing}
        </View>
    );
}

/**
 * A line of a list. `trailing` is part of what is pressed; `aside` holds controls of its own. A row that is pressed
 * shows a chevron unless it has something else at its end.
 */
export function Row({
    leading,
    title,
    detail,
    trailing,
    aside,
    tone,
    divided = true,
    chevron = !trailing && !aside,
    ...press
}) {
    const isPressed = Boolean(press.href || press.onPress);
    const Main = isPressed ? Touchable : View;
    return (
        <View className={`flex-row items-center gap-2 ${divided ? 'border-t border-line' : ''}`}>
            <Main
                className="min-h-[52px] flex-1 flex-row items-center gap-3 rounded-xl py-2.5 web:-mx-2 web:px-2 web:!-outline-offset-2"
                {...press}
            >
                {leading}
                <Abreast trailing={trailing}>
                    <Text variant="strong" tone={tone} numberOfLines={2}>
                        {title}
                    </Text>
                    {Boolean(detail) && (
                        <Text variant="small" tone="soft" numberOfLines={3}>
                            {detail}
                        </Text>
                    )}
                </Abreast>
                {isPressed && chevron && <Icon name="chevron-forward" tone="soft" size={18} />}
            </Main>
            {aside}
        </View>
    );
}

export const MARKS = { checkbox: ['square-outline', 'checkbox'], radio: ['ellipse-outline', 'checkmark-circle'] };

export function CheckRow({ role = 'checkbox', checked, onChange, ...row }) {
    const mark = <Icon name={MARKS[role][Number(checked)]} tone={checked ? 'accent' : 'soft'} size={24} />;
    return <Row role={role} aria-checked={checked} onPress={() => onChange(!checked)} trailing={mark} {...row} />;
}

export function SwitchRow({ title, detail, leading, divided, value, onChange }) {
    const track = (
        <View
            className={`h-7 w-12 justify-center rounded-full px-1 ${value ? 'items-end bg-fill-blue' : 'items-start bg-soft/70'}`}
        >
            <View className="h-5 w-5 rounded-full bg-white" />
        </View>
    );
    const row = { title, detail, leading, divided };
    return <Row role="switch" aria-checked={value} onPress={() => onChange(!value)} trailing={track} {...row} />;
}

/** One choice among `options` of `{ value, label, detail }`, all of them in view. */
export function RadioRows({ label, options, value, onChange }) {
    return (
        <View role="radiogroup" aria-label={label}>
            {options.map((option, index) => (
                <CheckRow
                    key={String(option.value)}
                    role="radio"
                    title={option.label}
                    detail={option.detail}
                    divided={index > 0}
                    checked={option.value === value}
                    onChange={() => onChange(option.value)}
                />
            ))}
        </View>
    );
}
