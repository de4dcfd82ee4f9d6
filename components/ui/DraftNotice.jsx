import { TextButton } from './Button';
import { Notice } from './Notice';

export function DraftNotice({ form }) {
    if (!form.restored) return null;
    return (
        <Notice icon="document-text-outline" text="We kept your draft.">
            <TextButton title="Start over" onPress={form.reset} />
        </Notice>
    );
}
