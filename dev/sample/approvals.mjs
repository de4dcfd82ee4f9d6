import { DAY, HOUR } from '../../functions/domain/time.js';
import { storePicture } from './pictures.mjs';

const CHAINS = {
    Expenses: ['maya', 'dana'],
    'Large purchase': ['maya', 'ruth', 'dana'],
    'Van and trailer': ['jonas'],
};

/** `decisions` are `[decision, comment]` for the first steps, two hours apart. */
const REQUESTS = [
    {
        by: 'jonas',
        ago: 12 * DAY,
        chain: 'Expenses',
        title: 'Fuel for the tip runs',
        details: 'Three trips to the recycling centre with the trailer, **$38.40** in all.',
        decisions: [
            ['approve', ''],
            ['approve', 'Paid today. Thanks for driving!'],
        ],
    },
    {
        by: 'hugo',
        ago: 6 * DAY,
        chain: 'Large purchase',
        title: 'A drone to survey the north bank',
        details: 'It would show us where the bank is slipping without anyone wading in. About **$640**.',
        decisions: [
            ['approve', 'It would save the Bank Team a lot of walking.'],
            ['reject', 'The grant doesn’t cover equipment this year. The college lends theirs out, so let’s ask them.'],
        ],
    },
    {
        by: 'bea',
        ago: 2 * DAY,
        chain: 'Large purchase',
        title: '120 willow saplings',
        picture: 'The gap by the weir',
        details:
            'The nursery holds them for us until Friday: **$420** with stakes and guards. They would close the gap between the weir and the footbridge.',
        decisions: [
            ['approve', 'We have enough hands to plant them in one morning.'],
            ['approve', 'Fits the planting budget, with $180 to spare.'],
        ],
    },
    {
        by: 'lena',
        ago: DAY,
        chain: 'Van and trailer',
        title: 'The trailer for a mulch run',
        details: 'One afternoon next week, whichever suits. I have a tow bar.',
    },
    {
        by: 'jonas',
        ago: 5 * HOUR,
        chain: 'Expenses',
        title: '40 pairs of work gloves',
        details: 'Half of ours are worn through. The hardware shop offers 40 pairs for **$96**.',
        decisions: [['approve', 'Please get a few in small sizes too.']],
    },
];

export async function seedApprovals({ people, as, now }) {
    const templateIds = {};
    for (const [name, approvers] of Object.entries(CHAINS)) {
        const approverIds = approvers.map((approver) => people[approver].id);
        templateIds[name] = (await as(people.dana, 'createApprovalChain', { name, approverIds })).templateId;
    }
    for (const { by, ago, chain, picture, decisions = [], ...content } of REQUESTS) {
        const attachments = picture ? [{ ...(await storePicture(3)), name: picture, mimeType: 'image/svg+xml' }] : [];
        const request = { ...content, attachments, templateId: templateIds[chain] };
        const { approvalId } = await as(people[by], 'submitApproval', request, now - ago);
        for (const [index, [decision, comment]] of decisions.entries()) {
            const decidedAt = now - ago + (index + 1) * 2 * HOUR;
            await as(people[CHAINS[chain][index]], 'decideApproval', { approvalId, decision, comment }, decidedAt);
        }
    }
}
