import { Redirect } from 'expo-router';
import { useState } from 'react';
import { useSession } from '../../data/session';
import { WelcomeScreen } from '../shell/WelcomeScreen';
import { RowCard } from '../ui/Card';
import { IconTile } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { DeletionButtons } from './DeletionButtons';

const CONSEQUENCES = [
    {
        tile: { name: 'person-remove-outline', tone: 'bad' },
        title: 'You leave every community',
        detail: 'Your name, photo and address are erased.',
    },
    {
        tile: { name: 'trash-outline', tone: 'bad' },
        title: 'What you wrote is deleted',
        detail: 'Posts, comments, messages, photos, votes, answers and requests.',
    },
    {
        tile: { name: 'people-outline', tone: 'good' },
        title: 'Shared work stays',
        detail: 'Events, tasks, groups and albums you made carry on without your name.',
    },
];

export function DeleteAccountScreen() {
    const user = useSession((session) => session.user);
    // A visitor comes back here after signing in; whoever signs in after a deletion does not.
    const [params] = useState(user ? {} : { next: '/delete-account' });
    if (!user) return <Redirect href={{ pathname: '/sign-in', params }} />;
    return (
        <WelcomeScreen title="Delete my account" eyebrow="Before you go" headline="Delete account">
            <Text tone="soft">This deletes the account of {user.email} for good.</Text>
            <RowCard>
                {CONSEQUENCES.map(({ tile, ...row }, index) => (
                    <Row key={row.title} leading={<IconTile {...tile} />} divided={index > 0} {...row} />
                ))}
            </RowCard>
            <DeletionButtons />
        </WelcomeScreen>
    );
}
