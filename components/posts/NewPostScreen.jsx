import { useNow } from '../../context/useNow';
import { useMembership } from '../../data/membership';
import { publishPost } from '../../data/posts';
import { EVERYONE, isNobody, NOBODY, peopleIn } from '../../functions/domain/audience';
import { newPostSchema } from '../../functions/domain/posts';
import { instantOf } from '../../functions/domain/wallClock';
import { countPeople } from '../../functions/domain/words';
import { deviceZone } from '../../utils/dates';
import { knock } from '../../utils/haptics';
import { AudienceField } from '../members/AudienceField';
import { BLANK_POLL, PollFields } from '../polls/PollFields';
import { DetailScreen, RefusedScreen } from '../shell/DetailScreen';
import { useExit } from '../shell/useExit';
import { Button } from '../ui/Button';
import { DraftNotice } from '../ui/DraftNotice';
import { Page } from '../ui/Page';
import { SubmitButton } from '../ui/SubmitButton';
import { toast } from '../ui/toast';
import { useForm } from '../ui/useForm';
import { ContentFields } from './ContentFields';
import { hasGroup, hasTarget, useTargets } from './useTargets';

function likelyAudience({ everyone, groups }, groupId) {
    if (groupId) return { ...NOBODY, groupIds: [groupId] };
    if (everyone) return EVERYONE;
    return groups.length === 1 ? { ...NOBODY, groupIds: [groups[0].id] } : NOBODY;
}

/** A draft or a link may name walls that are no longer mine to post on. */
const within = (targets, audience) => ({
    ...audience,
    everyone: audience.everyone && targets.everyone,
    groupIds: audience.groupIds.filter((groupId) => hasGroup(targets, groupId)),
});

function Composer({ targets, groupId }) {
    const exit = useExit();
    const { can, directory } = useMembership();
    const parent = groupId ? `groups/${groupId}` : '';
    const form = useForm({
        initial: { body: '', photos: [], audience: likelyAudience(targets, groupId), hasPoll: false, ...BLANK_POLL },
        schema: newPostSchema(useNow()),
        toInput: (values) => ({
            ...values,
            audience: within(targets, values.audience),
            closesAt: values.closes && instantOf(values.closes, deviceZone()),
        }),
        draft: `post/new/${groupId ?? 'home'}`,
        async onSubmit(post, postId) {
            await publishPost(postId, post);
            knock();
            // On a phone the wall begins below the fold.
            toast.done('Your post is on its way');
            exit.back(parent);
        },
    });
    const { hasPoll } = form.values;
    const audience = within(targets, form.values.audience);
    const action = isNobody(audience) ? 'Post' : `Post to ${countPeople(peopleIn(audience, directory).length)}`;
    return (
        <DetailScreen
            label="New post"
            parent={parent}
            footer={<SubmitButton form={form} title={action} needsNetwork={false} />}
        >
            <Page>
                <DraftNotice form={form} />
                <AudienceField
                    label="Share with"
                    placeholder="Choose who sees it"
                    offer={targets}
                    {...form.field('audience')}
                    value={audience}
                />
                <ContentFields form={form}>
                    {can('createPolls') && !hasPoll && (
                        <Button
                            title="Add poll"
                            icon="stats-chart-outline"
                            look="outline"
                            onPress={() => form.set({ hasPoll: true })}
                        />
                    )}
                </ContentFields>
                {hasPoll && <PollFields form={form} onRemove={() => form.set({ hasPoll: false })} />}
            </Page>
        </DetailScreen>
    );
}

export function NewPostScreen({ groupId }) {
    const targets = useTargets();
    if (hasTarget(targets)) return <Composer key={groupId} targets={targets} groupId={groupId} />;
    return (
        <RefusedScreen
            label="New post"
            parent=""
            objection="Ask an organizer to post for you, or to add you to a group."
        />
    );
}
