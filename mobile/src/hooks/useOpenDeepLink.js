import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../context/DependenciesContext';
import { useShowToast } from '../context/ToastContext';

/** Returns a function that opens a path sent by the server, which can be newer than this app. */
export function useOpenDeepLink() {
  const { t } = useTranslation();
  const { reportError } = useDependencies();
  const linkTo = useLinkTo();
  const showToast = useShowToast();

  return function openDeepLink(deepLink) {
    try {
      linkTo(deepLink);
    } catch (error) {
      reportError(error);
      showToast({ message: t('inbox.unknownLink'), isError: true });
    }
  };
}
