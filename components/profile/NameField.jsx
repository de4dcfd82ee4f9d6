import { View } from 'react-native';
import { updateProfile } from '../../data/profile';
import { profileSchema } from '../../functions/domain/account';
import { LIMITS } from '../../functions/domain/limits';
import { Button } from '../ui/Button';
import { TextField } from '../ui/TextField';
import { toast } from '../ui/toast';
import { useForm } from '../ui/useForm';

export function NameField({ name }) {
    const form = useForm({
        initial: { displayName: name },
        schema: profileSchema,
        draft: 'name',
        async onSubmit(changes) {
            await updateProfile('Your name', changes);
            toast.done('Name saved');
        },
    });
    return (
        <View className="gap-2.5">
            <TextField
                label="Your name"
                hint="This is how people see you in all your communities."
                autoComplete="name"
                autoCapitalize="words"
                limit={LIMITS.personName}
                onSubmit={form.submit}
                {...form.field('displayName')}
            />
            {form.values.displayName !== name && (
                <View className="flex-row flex-wrap gap-2">
                    <Button title="Cancel" look="outline" className="grow" onPress={form.reset} />
                    <Button title="Save name" className="grow" onPress={form.submit} />
                </View>
            )}
        </View>
    );
}
