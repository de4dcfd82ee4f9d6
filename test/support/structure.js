/** Makes a unit, and returns its id. */
export async function addUnit(world, name, parentId = null, head = null) {
    return (await world.as(world.ada, 'createUnit', { name, parentId, headUserId: head?.id ?? null })).unitId;
}

export const moveUnit = async (world, unitId, parentId) =>
    world.as(world.ada, 'editUnit', { ...(await world.read(`orgUnits/${unitId}`)), unitId, parentId });
