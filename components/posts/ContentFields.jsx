import { View } from 'react-native';
import { LIMITS } from '../../functions/domain/limits';
import { AddPhotoButton } from '../photos/AddPhotoButton';
import { PhotoStrip } from '../photos/PhotoStrip';
import { FieldError } from '../ui/Field';
import { MarkdownField } from '../ui/MarkdownField';

/** A post's text and photos. Its children stand beside "Add photo". */
export function ContentFields({ form, children }) {
    const photos = form.field('photos');
    return (
        <>
            <MarkdownField
                label="Your post"
                placeholder="What should people know?"
                lines={7}
                limit={LIMITS.longText}
                {...form.field('body')}
            />
            <PhotoStrip photos={photos.value} onChange={photos.onChange} />
            <FieldError error={photos.error} />
            <View className="flex-row flex-wrap items-center gap-2.5">
                <AddPhotoButton
                    inWords
                    room={LIMITS.photos - photos.value.length}
                    onAdd={(added) => photos.onChange([...photos.value, ...added])}
                    onPreparing={form.setWaiting}
                />
                {children}
            </View>
        </>
    );
}
