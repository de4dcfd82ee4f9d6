import { useState } from 'react';
import { connection } from '../../data/connection';
import { offerToNotify } from '../../utils/localNotifications';
import { TextButton } from '../ui/Button';
import { Notice } from '../ui/Notice';

export function PushOffer() {
    const [prompt, setPrompt] = useState(offerToNotify);
    if (!prompt || !connection.pushService) return null;
    return (
        <Notice icon="notifications-outline" text="Hear of changes and reminders on this device as they happen.">
            <TextButton title="Turn on" onPress={() => prompt().then(() => setPrompt(null))} />
        </Notice>
    );
}
