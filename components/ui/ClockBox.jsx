import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { Button } from './Button';
import { CLOCK_PARTS, describePart, parsePart } from './clockParts';
import { PickerBox } from './Field';
import { Sheet } from './Sheet';

/** Picks a `part`, 'date' or 'time', with the phone's own picker. */
export function ClockBox({ part, label, value, onChange, error, className }) {
    const [open, setOpen] = useState(false);
    const { scheme } = useTheme();
    const parsed = parsePart(part, value);
    const shown = (parsed.isValid ? parsed : DateTime.local().setZone('UTC', { keepLocalTime: true })).toJSDate();
    const pick = (date) =>
        onChange(DateTime.fromJSDate(date, { zone: 'UTC' }).toFormat(CLOCK_PARTS[part].format, { locale: 'en' }));
    const picker = { mode: part, value: shown, timeZoneName: 'UTC', onValueChange: (event, date) => pick(date) };

    function finish() {
        pick(shown);
        setOpen(false);
    }

    return (
        <>
            <PickerBox
                label={label}
                icon={CLOCK_PARTS[part].icon}
                text={describePart(part, value)}
                error={error}
                className={className}
                onPress={() => (Platform.OS === 'android' ? DateTimePickerAndroid.open(picker) : setOpen(true))}
            />
            {open && (
                <Sheet title={label} onClose={() => setOpen(false)} footer={<Button title="Done" onPress={finish} />}>
                    <View className="items-center">
                        <DateTimePicker
                            {...picker}
                            display={part === 'date' ? 'inline' : 'spinner'}
                            themeVariant={scheme}
                        />
                    </View>
                </Sheet>
            )}
        </>
    );
}
