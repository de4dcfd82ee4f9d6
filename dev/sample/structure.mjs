/** The first of a unit's people is its head. */
const BOARD = {
    name: 'Board',
    people: ['dana', 'walter'],
    units: [
        {
            name: 'River Work',
            people: ['maya'],
            units: [
                { name: 'North Bank', people: ['bea', 'hugo', 'carmen', 'owen', 'yuki'] },
                { name: 'South Bank', people: ['lena', 'sora', 'ines', 'tom'] },
                { name: 'Kayak Patrol', people: ['priya', 'zoe'] },
            ],
        },
        {
            name: 'Logistics',
            people: ['amir'],
            units: [
                { name: 'Depot', people: ['felix'] },
                { name: 'Transport', people: ['jonas', 'grace'] },
            ],
        },
        {
            name: 'Outreach',
            people: ['kofi'],
            units: [
                { name: 'Fundraising', people: ['ruth', 'elias'] },
                { name: 'Schools', people: ['nadia'] },
            ],
        },
    ],
};

export async function seedStructure({ people, as }) {
    async function seedUnit({ name, people: names, units = [] }, parentId) {
        const add = names.map((firstName) => people[firstName].id);
        const { unitId } = await as(people.dana, 'createUnit', { name, parentId, headUserId: add[0] });
        await as(people.dana, 'changeUnitMembers', { unitId, add });
        for (const unit of units) await seedUnit(unit, unitId);
    }
    await seedUnit(BOARD, null);
}
