export async function seedServicePayments() {}
