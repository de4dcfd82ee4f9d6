import { EMAIL_KEYBOARD, TextField } from '../ui/TextField';

export function EmailField({ form, hint }) {
    return (
        <TextField
            label="E-mail address"
            icon="mail-outline"
            autoComplete="email"
            hint={hint}
            onSubmit={form.submit}
            {...EMAIL_KEYBOARD}
            {...form.field('email')}
        />
    );
}
