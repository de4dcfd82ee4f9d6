import { useState } from 'react';
import { zoneCity } from '../../functions/domain/wallClock';
import { deferred } from './deferred';
import { Field, PickerBox } from './Field';

export const TimeZoneSheet = deferred(() => import('./TimeZoneSheet'), 'TimeZoneSheet');

export function TimeZoneField({ value, onChange, error, hint }) {
    const [open, setOpen] = useState(false);
    return (
        <Field label="Time zone" error={error} hint={hint}>
            <PickerBox
                label="Time zone"
                icon="globe-outline"
                text={zoneCity(value)}
                error={error}
                onPress={() => setOpen(true)}
            />
            {open && <TimeZoneSheet value={value} onChange={onChange} onClose={() => setOpen(false)} />}
        </Field>
    );
}
