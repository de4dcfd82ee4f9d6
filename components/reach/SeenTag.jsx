import { useReach } from '../../data/reach';
import { hrefTo } from '../../data/session';
import { formatCount } from '../../functions/domain/words';
import { Button } from '../ui/Button';
import { Tag } from '../ui/Tag';
import { Touchable } from '../ui/Touchable';

function useReachLink(itemType, item) {
    const reach = useReach(itemType, item).data;
    if (!reach || item.sending) return null;
    const brief = `Seen by ${formatCount(reach.seen.length)}`;
    return {
        href: hrefTo(`reach/${itemType}/${item.id}`),
        brief,
        full: `${brief} of ${formatCount(reach.audience.length)}`,
    };
}

/** The organizers' way to an item's Reach report. With `brief` it leaves out the size of the audience. */
export function SeenTag({ itemType, item, brief = false }) {
    const link = useReachLink(itemType, item);
    if (!link) return null;
    return (
        <Touchable href={link.href} label={link.full} className="-my-2.5 min-h-11 justify-center rounded-full">
            <Tag icon="eye-outline" label={brief ? link.brief : link.full} />
        </Touchable>
    );
}

export function SeenButton({ itemType, item, ...button }) {
    const link = useReachLink(itemType, item);
    return link && <Button href={link.href} title={link.full} icon="eye-outline" look="outline" {...button} />;
}
