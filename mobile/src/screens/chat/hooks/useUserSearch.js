import { parseContact } from '@mapire/domain/accounts';
import { findUserSchema } from '@mapire/domain/chat';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { findUser, openConversation } from '../../../api/chat';
import { useDependencies } from '../../../context/DependenciesContext';
import { useSaveState } from '../../../context/StoreContext';
import { useAction } from '../../../hooks/useAction';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { chatStore } from '../../../stores/chatStore';
import { useCacheConversation } from './useCacheConversation';

/** Finds a user by contact, opens the conversation and calls `onOpened(conversationId)`. */
export function useUserSearch(onOpened) {
  const { backend } = useDependencies();
  const cacheConversation = useCacheConversation();
  const saveChatState = useSaveState(chatStore);
  const { control, handleSubmit } = useSchemaForm(findUserSchema, { phoneOrEmail: '' });
  const [contact, setContact] = useState(null);
  const isResultCurrent = parseContact(useWatch({ control, name: 'phoneOrEmail' })) === contact;

  const search = useAction(({ phoneOrEmail }) => {
    setContact(phoneOrEmail);
    return findUser(backend, phoneOrEmail);
  });

  const opening = useAction(async () => {
    const peerId = search.data.id;
    const conversation = await openConversation(backend, peerId);
    cacheConversation(conversation);
    await saveChatState(({ contacts }) => ({ contacts: { ...contacts, [peerId]: contact } }));
    onOpened(conversation.id);
  });

  return {
    control,
    foundUser: isResultCurrent && search.data ? { ...search.data, contact } : null,
    error: isResultCurrent ? (search.error ?? opening.error) : null,
    isBusy: search.isPending || opening.isPending,
    submitSearch: handleSubmit((values) => {
      opening.reset();
      search.run(values);
    }),
    openChat: opening.run,
  };
}
