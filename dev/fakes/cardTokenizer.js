export function createFakeCardTokenizer() {}
