import { router } from 'expo-router';
import { useState } from 'react';
import * as v from 'valibot';
import { finishHrefFor } from '../../utils/links';
import { Button, TextButton } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';
import { useForm } from '../ui/useForm';

const schema = v.object({
    link: v.pipe(
        v.string(),
        v.transform(finishHrefFor),
        v.string('That is not a sign-in link. Copy the whole link from the e-mail.'),
    ),
});

/** For when the mail opens somewhere other than this app or browser. */
export function PasteLinkButton() {
    const [open, setOpen] = useState(false);
    const form = useForm({
        initial: { link: '' },
        schema,
        onSubmit({ link }) {
            setOpen(false);
            router.replace(link);
        },
    });
    return (
        <>
            <TextButton title="Paste link" onPress={() => setOpen(true)} />
            {open && (
                <Sheet
                    title="Paste your link"
                    onClose={() => setOpen(false)}
                    footer={<Button title="Continue" onPress={form.submit} />}
                >
                    <TextField
                        label="Sign-in link"
                        hint="Copy the link in the e-mail, and paste it here."
                        inputMode="url"
                        autoCapitalize="none"
                        onSubmit={form.submit}
                        {...form.field('link')}
                    />
                </Sheet>
            )}
        </>
    );
}
