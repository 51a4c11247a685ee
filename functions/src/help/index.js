export { askChatbot } from './askChatbot.js';
