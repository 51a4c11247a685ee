import { callFunction } from './backend';

export function askChatbot(backend, question) {
  return callFunction(backend, 'askChatbot', { question });
}
