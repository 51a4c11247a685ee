import { useState } from 'react';
import { askChatbot } from '../../../api/help';
import { useDependencies } from '../../../context/DependenciesContext';
import { useAction } from '../../../hooks/useAction';

/**
 * The conversation of one visit. Each of `exchanges` is `{ question, reply }`; only the last can
 * lack its reply, while the call is pending or after it has failed.
 */
export function useChatbot() {
  const { backend, device } = useDependencies();
  const [exchanges, setExchanges] = useState([]);

  function replaceUnansweredExchange(exchange) {
    setExchanges((earlier) => [...earlier.filter(({ reply }) => reply), exchange]);
  }

  const { run, isPending, errorMessage } = useAction(async (question) => {
    device.haptics.playSendFeedback();
    replaceUnansweredExchange({ question });
    replaceUnansweredExchange({ question, reply: await askChatbot(backend, question) });
  });

  return {
    exchanges,
    isPending,
    errorMessage,
    askQuestion: run,
    retryQuestion: () => run(exchanges.at(-1).question),
  };
}
