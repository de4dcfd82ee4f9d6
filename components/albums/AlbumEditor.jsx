import { router } from 'expo-router';
import { createAlbum, renameAlbum } from '../../data/albums';
import { useMembership } from '../../data/membership';
import { hrefTo } from '../../data/session';
import { albumSchema } from '../../functions/domain/albums';
import { LIMITS } from '../../functions/domain/limits';
import { DraftNotice } from '../ui/DraftNotice';
import { SelectField } from '../ui/SelectField';
import { Sheet } from '../ui/Sheet';
import { SubmitButton } from '../ui/SubmitButton';
import { TextField } from '../ui/TextField';
import { useForm } from '../ui/useForm';

/** Renames `album`, or without one makes a new album, at first for `groupId`, and opens it. */
export function AlbumEditor({ album, groupId = null, onClose }) {
    const { reachableGroups } = useMembership();
    const form = useForm({
        initial: { title: album?.title ?? '', groupId },
        schema: albumSchema,
        draft: album ? `album/${album.id}` : `album/new/${groupId}`,
        async onSubmit(input, requestId) {
            const created = await (album ? renameAlbum(album.id, input.title) : createAlbum({ ...input, requestId }));
            onClose();
            if (created) router.push(hrefTo(`albums/${created.albumId}`));
        },
    });
    const audiences = [
        { value: null, label: 'Everyone' },
        ...reachableGroups.map(({ id, name }) => ({ value: id, label: name })),
    ];
    return (
        <Sheet
            title={album ? 'Rename album' : 'New album'}
            onClose={onClose}
            footer={<SubmitButton form={form} title={album ? 'Save' : 'Create album'} />}
        >
            <DraftNotice form={form} />
            <TextField label="Title" limit={LIMITS.title} onSubmit={form.submit} {...form.field('title')} />
            {!album && (reachableGroups.length > 0 || form.values.groupId !== null) && (
                <SelectField
                    label="Shared with"
                    icon="people-outline"
                    hint={`${form.values.groupId ? 'The group and the organizers' : 'Every member'} can see it and add photos.`}
                    options={audiences}
                    {...form.field('groupId')}
                />
            )}
        </Sheet>
    );
}
