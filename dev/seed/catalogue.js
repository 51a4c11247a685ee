export async function seedCatalogue() {}
