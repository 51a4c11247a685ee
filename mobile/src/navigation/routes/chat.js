export const CHAT_TABS = [
  {
    name: 'Chat',
    path: 'chat',
    focusedIcon: 'chatbubbles',
    icon: 'chatbubbles-outline',
    getComponent: () => require('../../screens/chat/ChatListScreen').ChatListScreen,
  },
];

export const CHAT_ROUTES = [
  {
    name: 'NewConversation',
    path: 'new-chat',
    getComponent: () => require('../../screens/chat/NewConversationScreen').NewConversationScreen,
  },
  {
    name: 'Conversation',
    path: 'chat/:conversationId',
    getId: ({ params }) => params.conversationId,
    getComponent: () => require('../../screens/chat/ConversationScreen').ConversationScreen,
  },
  {
    name: 'BlockedUsers',
    path: 'blocked-users',
    getComponent: () => require('../../screens/chat/BlockedUsersScreen').BlockedUsersScreen,
  },
];
