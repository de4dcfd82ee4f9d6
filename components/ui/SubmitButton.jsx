import { plural } from '../../functions/domain/words';
import { Button } from './Button';
import { Text } from './Text';

/** Sends a `useForm` form, and points up to errors that may have scrolled out of view. */
export function SubmitButton({ form, needsNetwork = true, disabled, ...button }) {
    const problems = Object.keys(form.errors).length;
    return (
        <>
            {problems > 0 && (
                <Text variant="smallStrong" tone="bad" className="text-center">
                    Check {plural(problems, 'field')} above.
                </Text>
            )}
            <Button
                onPress={form.submit}
                needsNetwork={needsNetwork}
                disabled={disabled || form.isWaiting}
                {...button}
            />
        </>
    );
}
