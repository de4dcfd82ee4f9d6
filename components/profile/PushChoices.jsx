import { updateProfile } from '../../data/profile';
import { NOTIFICATION_KINDS } from '../../functions/domain/notifications';
import { toggled } from '../../utils/toggled';
import { KIND_TILES } from '../notifications/kindTiles';
import { PushOffer } from '../notifications/PushOffer';
import { RowCard } from '../ui/Card';
import { IconTile } from '../ui/Icon';
import { SwitchRow } from '../ui/Row';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

export function PushChoices({ mutedKinds }) {
    const choose = (kind, isWanted) =>
        updateProfile('Your choice of notifications', { mutedKinds: toggled(mutedKinds, [kind], !isWanted) });
    return (
        <Section title="Notifications">
            <Text variant="small" tone="soft">
                What you switch off still reaches your inbox, but doesn’t alert you.
            </Text>
            <PushOffer />
            <RowCard>
                {Object.entries(NOTIFICATION_KINDS).map(([kind, { label, detail }], index) => (
                    <SwitchRow
                        key={kind}
                        leading={<IconTile {...KIND_TILES[kind]} />}
                        title={label}
                        detail={detail}
                        divided={index > 0}
                        value={!mutedKinds.includes(kind)}
                        onChange={(isWanted) => choose(kind, isWanted)}
                    />
                ))}
            </RowCard>
        </Section>
    );
}
