export async function seedAlbums() {}
