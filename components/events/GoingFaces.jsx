import { useMembership } from '../../data/membership';
import { seatsOf } from '../../functions/domain/seats';
import { AvatarStack } from '../ui/Avatar';

export function GoingFaces({ event, max = 3 }) {
    const { directory } = useMembership();
    const first = seatsOf(event)
        .filter(({ state }) => state === 'going')
        .slice(0, max);
    return <AvatarStack people={first.map(({ number }) => directory.numbered(number)).filter(Boolean)} max={max} />;
}
