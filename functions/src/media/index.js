export { deleteMediaItem } from './deleteMediaItem.js';
export { saveMediaItem } from './saveMediaItem.js';
