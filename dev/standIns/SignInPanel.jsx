import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { Avatar } from '../../components/ui/Avatar';
import { RowCard } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Row';
import { Section } from '../../components/ui/Section';
import { useOnline } from '../../data/network';
import { ROLE_NAMES } from '../../functions/domain/permissions';
import { finishHrefFor } from '../../utils/links';
import { readMailbox } from '../mailbox.mjs';
import { SAMPLE_ACCOUNTS } from '../sample/accounts.mjs';
import { originOf } from './origins';
import { signInAs } from './signInAs';

const MAILS_SHOWN = 3;

/** The mail that the Auth emulator keeps instead of sending, and one-tap sample accounts. */
export function SignInPanel() {
    const online = useOnline();
    const [mails, setMails] = useState([]);

    useEffect(() => {
        if (online) readMailbox(originOf('auth')).then(setMails, () => {});
    }, [online]);

    return (
        <>
            {mails.length > 0 && (
                <Section title="Dev mailbox">
                    <RowCard>
                        {mails.slice(0, MAILS_SHOWN).map(({ email, oobCode, oobLink }, index) => (
                            <Row
                                key={oobCode}
                                leading={<IconTile name="mail-open-outline" />}
                                title={email}
                                detail="Open this sign-in link"
                                divided={index > 0}
                                onPress={() => router.replace(finishHrefFor(oobLink))}
                            />
                        ))}
                    </RowCard>
                </Section>
            )}
            <Section title="Sample accounts">
                <RowCard>
                    {SAMPLE_ACCOUNTS.map(({ name, email, role }, index) => (
                        <Row
                            key={email}
                            leading={<Avatar person={{ id: email, name }} />}
                            title={name}
                            detail={ROLE_NAMES[role]}
                            divided={index > 0}
                            onPress={() => signInAs(email)}
                        />
                    ))}
                </RowCard>
            </Section>
        </>
    );
}
