/**
 * Loads a module with Node itself. Server code and native add-ons would otherwise be resolved and
 * compiled as if for React Native. A relative `specifier` starts at the repository root.
 */
export const { requireNodeModule } = globalThis;
