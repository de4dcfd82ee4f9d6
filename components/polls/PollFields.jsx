import { useState } from 'react';
import { View } from 'react-native';
import { LIMITS } from '../../functions/domain/limits';
import { POLL_OPTIONS } from '../../functions/domain/polls';
import { DAY } from '../../functions/domain/time';
import { wallClockOf } from '../../functions/domain/wallClock';
import { deviceZone } from '../../utils/dates';
import { TextButton } from '../ui/Button';
import { DateTimeField } from '../ui/DateTimeField';
import { Field } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { SwitchRow } from '../ui/Row';
import { Section } from '../ui/Section';
import { TextBox, TextField } from '../ui/TextField';

/** A poll's part of the composer's values. `closes` is a wall clock in the device's zone. */
export const BLANK_POLL = { question: '', options: ['', ''], multiChoice: false, anonymous: false, closes: null };

const inThreeDays = () => ({ ...wallClockOf(Date.now() + 3 * DAY, deviceZone()), time: '18:00' });

function OptionsField({ value: options, onChange, error }) {
    const [addedIndex, setAddedIndex] = useState(null);
    const rename = (index, label) => onChange(options.map((old, place) => (place === index ? label : old)));
    const remove = (index) => onChange(options.filter((_, place) => place !== index));

    function add() {
        setAddedIndex(options.length);
        onChange([...options, '']);
    }

    return (
        <Field label="Options" error={error} hint="Options and anonymity can’t be changed once the poll is posted.">
            {options.map((label, index) => (
                <TextBox
                    key={index}
                    label={`Option ${index + 1}`}
                    placeholder={`Option ${index + 1}`}
                    value={label}
                    error={error}
                    autoFocus={index === addedIndex}
                    onChange={(next) => rename(index, next)}
                    trailing={
                        options.length > POLL_OPTIONS.min && (
                            <IconButton
                                icon="close"
                                label={`Remove option ${index + 1}`}
                                look="bare"
                                className="-mr-3"
                                onPress={() => remove(index)}
                            />
                        )
                    }
                />
            ))}
            {options.length < POLL_OPTIONS.max && (
                <TextButton title="Add an option" className="self-start" onPress={add} />
            )}
        </Field>
    );
}

export function PollFields({ form, onRemove }) {
    const { question, closes } = form.values;
    return (
        <Section
            title="Poll"
            action={<TextButton title="Remove poll" tone="bad" onPress={onRemove} />}
            className="rounded-card border border-line px-4 pb-4 pt-1"
        >
            <View className="gap-4">
                <TextField
                    label="Question"
                    autoFocus={question === ''}
                    limit={LIMITS.title}
                    {...form.field('question')}
                />
                <OptionsField {...form.field('options')} />
            </View>
            <View>
                <SwitchRow
                    title="Multiple choice"
                    detail="People can pick several options"
                    {...form.field('multiChoice')}
                />
                <SwitchRow
                    title="Anonymous"
                    detail="Nobody sees who chose what, not even admins"
                    {...form.field('anonymous')}
                />
                <SwitchRow
                    title="Closing time"
                    detail="Or close it yourself later"
                    value={closes !== null}
                    onChange={(on) => form.set({ closes: on ? inThreeDays() : null })}
                />
            </View>
            {closes && <DateTimeField label="Closes" {...form.field('closes')} error={form.errors.closesAt} />}
        </Section>
    );
}
