import { getDocumentAsync } from 'expo-document-picker';
import { View } from 'react-native';
import { keepAttachment, PDF } from '../../data/media/intake';
import { hasMediaStore, useKeptFiles } from '../../data/photos';
import { LIMITS } from '../../functions/domain/limits';
import { MAX_FILE_MEGABYTES } from '../../functions/domain/photos';
import { plural } from '../../functions/domain/words';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { AttachmentList } from './AttachmentList';
import { NO_MEDIA_STORE } from './NoPhotos';
import { usePhotoPicker } from './usePhotoPicker';

const ALLOWANCE = `Up to ${LIMITS.photos} photos or PDFs. A PDF can be ${MAX_FILE_MEGABYTES} MB at most.`;

/** Photos and PDFs, which stay on the device until the form hands them to `uploadNow`. */
export function AttachmentField({ value, onChange, onPreparing, error }) {
    useKeptFiles(value);
    const room = LIMITS.photos - value.length;
    const onAdd = (added) => onChange([...value, ...added]);
    const { pick, take, preparing, sheet } = usePhotoPicker({ room, keep: keepAttachment, onAdd, onPreparing });
    if (!hasMediaStore()) return <Field label="Attachments" hint={NO_MEDIA_STORE} />;

    async function pickPdfs() {
        const { assets } = await getDocumentAsync({ type: PDF, multiple: true, base64: false });
        await take(assets ?? []);
    }

    const button = { look: 'outline', className: 'grow', disabled: room < 1 || preparing > 0 };
    return (
        <Field
            label="Attachments"
            error={error}
            hint={preparing > 0 ? `Preparing ${plural(preparing, 'file')}…` : ALLOWANCE}
        >
            <AttachmentList
                attachments={value}
                onRemove={(gone) => onChange(value.filter((other) => other !== gone))}
            />
            <View className="flex-row flex-wrap gap-2">
                <Button title="Add photo" icon="image-outline" onPress={pick} {...button} />
                <Button title="Add PDF" icon="document-attach-outline" onPress={pickPdfs} {...button} />
            </View>
            {sheet}
        </Field>
    );
}
