export async function seedStructure() {}
