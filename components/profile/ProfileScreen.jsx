import { useTheme } from '../../context/ThemeContext';
import { useMembership } from '../../data/membership';
import { useProfile } from '../../data/profile';
import { ROLE_NAMES } from '../../functions/domain/permissions';
import { BlockedPeople } from '../chat/BlockedPeople';
import { ProfilePhotoField } from '../photos/ProfilePhotoField';
import { TopScreen } from '../shell/TopScreen';
import { Page } from '../ui/Page';
import { Section } from '../ui/Section';
import { Segments } from '../ui/Segments';
import { AccountRows } from './AccountRows';
import { NameField } from './NameField';
import { PushChoices } from './PushChoices';

const THEMES = [
    { value: 'system', label: 'Automatic' },
    { value: 'light', label: 'Light' },
    { value: 'dark', label: 'Dark' },
];

export function ProfileScreen() {
    const { me } = useMembership();
    const { data: profile } = useProfile();
    const { preference, prefer } = useTheme();
    return (
        <TopScreen section="profile" title="Profile" eyebrow={ROLE_NAMES[me.role]} headline="Your profile">
            <Page>
                <ProfilePhotoField />
                <NameField name={profile.displayName} />
                <Section title="Theme on this device">
                    <Segments label="Theme" options={THEMES} value={preference} onChange={prefer} />
                </Section>
                <PushChoices mutedKinds={profile.mutedKinds} />
                <BlockedPeople />
                <AccountRows email={profile.email} />
            </Page>
        </TopScreen>
    );
}
