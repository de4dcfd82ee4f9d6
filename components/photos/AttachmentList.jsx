import { useState } from 'react';
import { Linking, View } from 'react-native';
import { isKept } from '../../data/media/keptFiles';
import { hasMediaStore, urlOf } from '../../data/photos';
import { RowCard } from '../ui/Card';
import { IconTile } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Picture } from '../ui/Picture';
import { Row } from '../ui/Row';
import { NoPhotos } from './NoPhotos';
import { MISSING_PHOTO } from './PhotoTile';
import { PhotoViewer } from './PhotoViewer';

const isPicture = ({ mimeType }) => mimeType.startsWith('image/');

function PictureRow({ attachment, onView, ...row }) {
    const thumbnail = (
        <View className="h-10 w-10 overflow-hidden rounded-[14px] bg-well">
            <Picture storageKey={attachment.storageKey} fallback={MISSING_PHOTO} />
        </View>
    );
    return <Row leading={thumbnail} detail="Photo" onPress={onView} {...row} />;
}

function PdfRow({ attachment: { storageKey }, ...row }) {
    // Another app shows it, and cannot reach a file that is only kept here.
    const open = isKept(storageKey) ? undefined : async () => Linking.openURL(await urlOf(storageKey));
    return <Row leading={<IconTile name="document-text-outline" tone="bad" />} detail="PDF" onPress={open} {...row} />;
}

/** Pictures open in the viewer, and PDFs in the device's own. With `onRemove`, each can be taken off. */
export function AttachmentList({ attachments, onRemove }) {
    const [openIndex, setOpenIndex] = useState(null);
    if (attachments.length === 0) return null;
    if (!hasMediaStore()) return <NoPhotos />;

    const pictures = attachments.filter(isPicture);
    return (
        <RowCard>
            {attachments.map((attachment, index) => {
                const { storageKey, name } = attachment;
                const aside = onRemove && (
                    <IconButton
                        icon="close"
                        label={`Remove ${name}`}
                        look="bare"
                        onPress={() => onRemove(attachment)}
                    />
                );
                const row = { attachment, title: name, divided: index > 0, aside };
                return isPicture(attachment) ? (
                    <PictureRow key={storageKey} onView={() => setOpenIndex(pictures.indexOf(attachment))} {...row} />
                ) : (
                    <PdfRow key={storageKey} {...row} />
                );
            })}
            {pictures[openIndex] && (
                <PhotoViewer
                    photos={pictures}
                    index={openIndex}
                    caption={pictures[openIndex].name}
                    onMove={setOpenIndex}
                    onClose={() => setOpenIndex(null)}
                />
            )}
        </RowCard>
    );
}
