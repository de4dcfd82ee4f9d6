import { useState } from 'react';
import { useMembership } from '../../data/membership';
import { useWall } from '../../data/posts';
import { hrefTo } from '../../data/session';
import { Button } from '../ui/Button';
import { Chips } from '../ui/Chips';
import { EmptyState } from '../ui/states';
import { PostList } from './PostList';
import { hasGroup, hasTarget, useTargets } from './useTargets';

const EVERYTHING = { value: null, label: 'Everything' };

/** The way to the composer, from Home or from a `group`'s wall; null for someone who may not post there. */
export function useComposeAction(group) {
    const targets = useTargets();
    if (!(group ? hasGroup(targets, group.id) : hasTarget(targets))) return null;
    return { label: 'New post', href: hrefTo(group ? `posts/new?group=${group.id}` : 'posts/new') };
}

function EmptyWall({ group, compose }) {
    const text = compose
        ? `Say hello. ${group ? `Everyone in ${group.name}` : 'People who join later'} will see it here.`
        : `News for ${group?.name ?? 'you'} will show here.`;
    return (
        <EmptyState icon="megaphone-outline" title="No posts yet" text={text}>
            {compose && <Button title="Write a post" href={compose.href} />}
        </EmptyState>
    );
}

/** The posts addressed to me, or those of one `group`, below a page's `header`. */
export function Wall({ group, header }) {
    const { me, groups } = useMembership();
    const [chosenId, setChosenId] = useState(null);
    const choices = group ? [] : groups.all.filter(({ id }) => me.groupIds.includes(id));
    const shown = group ?? choices.find(({ id }) => id === chosenId);
    const wall = useWall(shown?.id);
    const compose = useComposeAction(shown);
    return (
        <PostList
            live={wall}
            header={
                <>
                    {header}
                    {choices.length > 0 && (
                        <Chips
                            label="Wall"
                            options={[EVERYTHING, ...choices.map(({ id, name }) => ({ value: id, label: name }))]}
                            value={shown?.id ?? null}
                            onChange={setChosenId}
                        />
                    )}
                    {group && compose && wall.data?.length !== 0 && (
                        <Button title="Write a post" icon="create-outline" look="outline" href={compose.href} />
                    )}
                </>
            }
            empty={<EmptyWall group={shown} compose={compose} />}
        />
    );
}
