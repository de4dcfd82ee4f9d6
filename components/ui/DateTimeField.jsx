import { View } from 'react-native';
import { ClockBox } from './ClockBox';
import { Field } from './Field';

/** A wall-clock `{ date, time }`; functions/domain/wallClock.js turns it into an instant. */
export function DateTimeField({ label, value, onChange, error, hint, note, dateOnly = false }) {
    const box = (part) => ({
        part,
        label: `${label} ${part}`,
        value: value[part],
        onChange: (next) => onChange({ ...value, [part]: next }),
        error,
    });
    return (
        <Field label={label} error={error} hint={hint} note={note}>
            <View className="flex-row flex-wrap items-center gap-2.5">
                <ClockBox {...box('date')} className="grow basis-36" />
                {!dateOnly && <ClockBox {...box('time')} className="grow basis-27" />}
            </View>
        </Field>
    );
}
