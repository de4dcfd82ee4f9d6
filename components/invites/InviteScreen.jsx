import * as v from 'valibot';
import { inviteAndMail } from '../../data/invites';
import { useMembership } from '../../data/membership';
import { inviteesSchema, readAddresses } from '../../functions/domain/invites';
import { permissionObjection } from '../../functions/domain/permissions';
import { countPeople, excerpt } from '../../functions/domain/words';
import { DetailScreen, RefusedScreen } from '../shell/DetailScreen';
import { useExit } from '../shell/useExit';
import { ImportCard } from '../spreadsheets/ImportCard';
import { Page } from '../ui/Page';
import { SubmitButton } from '../ui/SubmitButton';
import { EMAIL_KEYBOARD, TextField } from '../ui/TextField';
import { useForm } from '../ui/useForm';
import { GroupChoice } from './GroupChoice';
import { JoinCodeCard } from './JoinCodeCard';
import { tellOutcome } from './wording';

const schema = v.object({
    people: v.pipe(
        v.string(),
        v.transform(readAddresses),
        v.check(
            ({ unread }) => unread.length === 0,
            ({ input }) => `“${excerpt(input.unread[0], 60)}” is not an e-mail address.`,
        ),
        v.transform(({ people }) => people),
        inviteesSchema,
    ),
    groupIds: v.array(v.string()),
});

export function InviteScreen() {
    const exit = useExit();
    const form = useForm({
        initial: { people: '', groupIds: [] },
        schema,
        draft: 'invite',
        async onSubmit({ people, groupIds }) {
            tellOutcome(await inviteAndMail(people.map((person) => ({ ...person, groupIds }))));
            exit.backTo('roster?show=invited');
        },
    });
    const { community, me } = useMembership();
    const objection = permissionObjection(community, me, 'invitePeople');
    if (objection) return <RefusedScreen label="Invite people" parent="roster" objection={objection} />;

    const count = new Set(readAddresses(form.values.people).people.map(({ email }) => email)).size;
    return (
        <DetailScreen
            label="Invite people"
            parent="roster"
            footer={<SubmitButton form={form} title={count ? `Invite ${countPeople(count)}` : 'Invite'} />}
        >
            <Page>
                <TextField
                    label="E-mail addresses"
                    placeholder={'pat@example.org\nSam Lee <sam@example.org>'}
                    hint="One or many, separated by commas or lines. Each person gets a link and a code that works for 14 days."
                    lines={4}
                    {...EMAIL_KEYBOARD}
                    {...form.field('people')}
                />
                <GroupChoice {...form.field('groupIds')} />
                <ImportCard />
                <JoinCodeCard />
            </Page>
        </DetailScreen>
    );
}
