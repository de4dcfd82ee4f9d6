import { PRIVACY_CHOICES } from '../../functions/domain/communities';
import { LIMITS } from '../../functions/domain/limits';
import { RowCard } from '../ui/Card';
import { Field } from '../ui/Field';
import { RadioRows } from '../ui/Row';
import { TextField } from '../ui/TextField';
import { TimeZoneField } from '../ui/TimeZoneField';

/** The fields of `communitySchema`. */
export function CommunityFields({ form }) {
    return (
        <>
            <TextField label="Name" limit={LIMITS.communityName} autoCapitalize="words" {...form.field('name')} />
            <TextField
                label="Description"
                placeholder="What you do, and where"
                lines={2}
                limit={LIMITS.description}
                {...form.field('description')}
            />
            <TimeZoneField hint="New events use it unless you choose another." {...form.field('timeZone')} />
            <Field label="Who can join">
                <RowCard>
                    <RadioRows label="Who can join" options={PRIVACY_CHOICES} {...form.field('privacy')} />
                </RowCard>
            </Field>
        </>
    );
}
