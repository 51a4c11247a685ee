export async function seedOutages() {}
