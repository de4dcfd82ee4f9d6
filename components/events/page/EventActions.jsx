import { router } from 'expo-router';
import { useState } from 'react';
import { useIsWideDesk } from '../../../context/useIsDesk';
import { useMembership } from '../../../data/membership';
import { hrefTo } from '../../../data/session';
import { manages } from '../../../functions/domain/permissions';
import { Button } from '../../ui/Button';
import { hasLargeText } from '../../ui/hasLargeText';
import { MenuButton, MenuSheet } from '../../ui/Menu';
import { CancelSheet } from './CancelSheet';
import { InviteMoreSheet } from './InviteMoreSheet';
import { SCOPES } from './scopes';
import { sharingItems } from './sharing';
import { UpdateSheet } from './UpdateSheet';

const editorOf = (event, scope) => hrefTo(`events/${event.id}/edit?scope=${scope}`);

function EditScopeSheet({ event, onClose }) {
    const items = SCOPES.map(({ value, label, icon }) => ({ icon, title: label, href: editorOf(event, value) }));
    return <MenuSheet title="Edit which dates?" items={items} onClose={onClose} />;
}

const SHEETS = { edit: EditScopeSheet, update: UpdateSheet, invite: InviteMoreSheet, cancel: CancelSheet };

export function EventActions({ event, lists }) {
    const { me, can } = useMembership();
    const [open, setOpen] = useState(null);
    const isRun = manages(me, event) && event.status === 'scheduled';
    const hasButtons = useIsWideDesk() && !hasLargeText() && isRun;
    const OpenSheet = SHEETS[open];

    const edit = {
        icon: 'create-outline',
        title: 'Edit',
        onPress: () => (event.seriesId ? setOpen('edit') : router.push(editorOf(event, 'date'))),
    };
    const update = { icon: 'megaphone-outline', title: 'Send update', onPress: () => setOpen('update') };
    const items = [
        ...(isRun && !hasButtons ? [edit, update] : []),
        isRun &&
            !event.invitedEveryone && {
                icon: 'person-add-outline',
                title: 'Invite more',
                onPress: () => setOpen('invite'),
            },
        can('createEvents') && {
            icon: 'duplicate-outline',
            title: 'Duplicate',
            href: hrefTo(`events/new?copy=${event.id}`),
        },
        isRun && {
            icon: 'close-circle-outline',
            title: 'Cancel event',
            danger: true,
            onPress: () => setOpen('cancel'),
        },
    ];
    return (
        <>
            {hasButtons && <Button look="outline" {...edit} />}
            {hasButtons && <Button {...update} />}
            <MenuButton icon="share-outline" label="Share" items={sharingItems(event)} />
            <MenuButton label="Event options" title={event.title} items={items} />
            {OpenSheet && <OpenSheet event={event} lists={lists} onClose={() => setOpen(null)} />}
        </>
    );
}
