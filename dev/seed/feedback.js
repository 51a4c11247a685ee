export async function seedFeedback() {}
