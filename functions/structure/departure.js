export async function vacateHeadships() {}
