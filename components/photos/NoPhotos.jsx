import { Text } from '../ui/Text';

export const NO_MEDIA_STORE = 'Photos and files are not set up for this app.';

/** What photo controls give way to where no MediaStore was handed in. */
export const NoPhotos = () => (
    <Text variant="small" tone="soft">
        {NO_MEDIA_STORE}
    </Text>
);
