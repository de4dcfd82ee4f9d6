export async function seedReach() {}
