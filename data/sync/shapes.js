import * as v from 'valibot';

const [text, number, list] = [v.string(), v.number(), v.array(v.unknown())];
const remark = { authorId: text, body: text, createdAt: number };

/** What lists, badges and filters take for granted about each collection's documents. */
const SHAPES = {
    albums: v.object({ title: text }),
    approvalRequests: v.object({ title: text, status: text, steps: list, decisions: list }),
    approvalTemplates: v.object({ name: text, steps: list }),
    comments: v.object(remark),
    directory: v.object({ people: v.object({}) }),
    events: v.object({
        title: text,
        location: text,
        timeZone: text,
        seats: text,
        startsAt: number,
        endsAt: number,
        invitedGroupIds: list,
        invitedUserIds: list,
    }),
    groups: v.object({ name: text, category: text }),
    invites: v.object({ email: text, code: text }),
    messages: v.object({ ...remark, photos: list }),
    orgUnits: v.object({ name: text }),
    posts: v.object({ ...remark, photos: list, targetGroupIds: list }),
    tasks: v.object({ title: text, status: text, subTasks: list, assigneeIds: list }),
    threads: v.object({ recent: v.array(text) }),
};

/** A document that has been damaged, as by an edit in the console, is left out so that the rest can be shown. */
export const isUsable = (collection, record) => !SHAPES[collection] || v.is(SHAPES[collection], record);
