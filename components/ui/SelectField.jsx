import { useState } from 'react';
import { Field, PickerBox } from './Field';
import { Icon } from './Icon';
import { RadioRows } from './Row';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** A sheet of `options` (`{ value, label, detail }`) that closes on a choice. */
export function ChoiceSheet({ title, options, value, onChange, onClose }) {
    function choose(choice) {
        onClose();
        return onChange(choice);
    }
    return (
        <Sheet title={title} onClose={onClose}>
            <RadioRows label={title} options={options} value={value} onChange={choose} />
        </Sheet>
    );
}

export function SelectField({ label, icon, placeholder = 'Choose', options, value, onChange, error, hint }) {
    const [open, setOpen] = useState(false);
    const chosen = options.find((option) => option.value === value);
    const text = chosen?.label ?? placeholder;
    return (
        <Field label={label} error={error} hint={hint}>
            <PickerBox label={label} icon={icon} text={text} error={error} onPress={() => setOpen(true)}>
                <Text tone={chosen ? 'ink' : 'soft'} className="flex-1 py-2">
                    {text}
                </Text>
                <Icon name="chevron-down" tone="soft" size={18} />
            </PickerBox>
            {open && (
                <ChoiceSheet
                    title={label}
                    options={options}
                    value={value}
                    onChange={onChange}
                    onClose={() => setOpen(false)}
                />
            )}
        </Field>
    );
}
