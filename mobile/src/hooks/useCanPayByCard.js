import { useDependencies } from '../context/DependenciesContext';
import { useIsProviderAvailable } from './useCapabilities';

export function useCanPayByCard() {
  const { cardTokenizer } = useDependencies();
  return useIsProviderAvailable('paymentGateway') && Boolean(cardTokenizer);
}
