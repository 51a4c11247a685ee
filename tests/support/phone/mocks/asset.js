import path from 'node:path';

// Jest compiles every asset to the same module ID, and the app reads only fonts through expo-asset.
const FONT_PATH = path.resolve(
  'node_modules/@expo-google-fonts/figtree/400Regular/Figtree_400Regular.ttf',
);

export const Asset = {
  loadAsync: async () => [{ localUri: `file://${FONT_PATH}` }],
};
