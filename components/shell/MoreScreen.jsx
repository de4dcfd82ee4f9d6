import { useMembership } from '../../data/membership';
import { hrefTo } from '../../data/session';
import { ROLE_NAMES } from '../../functions/domain/permissions';
import { plural } from '../../functions/domain/words';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { RowCard } from '../ui/Card';
import { IconTile } from '../ui/Icon';
import { Page } from '../ui/Page';
import { Row } from '../ui/Row';
import { useBadges, useCommunitySections } from './sections';
import { TopScreen } from './TopScreen';

export function MoreScreen() {
    const { me, directory } = useMembership();
    const sections = useCommunitySections();
    const badges = useBadges();
    return (
        <TopScreen
            section="more"
            title="More"
            eyebrow={plural(directory.active.length, 'member')}
            headline="Our community"
        >
            <Page>
                <RowCard>
                    {sections.map(({ path, label, icon, tone, detail }, index) => (
                        <Row
                            key={path}
                            href={hrefTo(path)}
                            leading={<IconTile name={`${icon}-outline`} tone={tone} />}
                            title={label}
                            detail={detail}
                            trailing={<Badge count={badges[path]} />}
                            chevron
                            divided={index > 0}
                        />
                    ))}
                </RowCard>
                <RowCard>
                    <Row
                        href={hrefTo('profile')}
                        leading={<Avatar person={me} />}
                        title={me.name}
                        detail={`${ROLE_NAMES[me.role]} · Profile and notifications`}
                        divided={false}
                    />
                </RowCard>
            </Page>
        </TopScreen>
    );
}
