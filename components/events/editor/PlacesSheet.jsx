import { LIMITS } from '../../../functions/domain/limits';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Stepper } from '../../ui/Stepper';
import { TextField } from '../../ui/TextField';
import { numberField } from './planValues';

export function PlacesSheet({ form, onClose }) {
    const { value, onChange, error } = form.field('capacity');
    return (
        <Sheet title="Places and guests" onClose={onClose} footer={<Button title="Done" onPress={onClose} />}>
            <TextField
                label="Places"
                placeholder="No limit"
                hint="When they are taken, a waitlist forms and moves up by itself."
                error={error}
                onSubmit={onClose}
                {...numberField(value, onChange)}
            />
            <Stepper
                label="Guests each"
                detail="A guest takes a place too"
                max={LIMITS.guests}
                {...form.field('maxGuests')}
            />
        </Sheet>
    );
}
