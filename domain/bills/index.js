export * from './billerCategories.js';
export * from './billSchemas.js';
