export async function seedProfile() {}
