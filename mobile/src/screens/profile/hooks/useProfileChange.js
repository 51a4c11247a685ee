import { useNavigation } from '@react-navigation/native';
import { useSaveState } from '../../../context/StoreContext';
import { useShowToast } from '../../../context/ToastContext';
import { sessionStore, updateSession } from '../../../stores/sessionStore';

/**
 * Returns `completeChange(profile, message)`, which applies the profile that the server returned,
 * confirms with `message` and closes `screenCount` screens.
 */
export function useProfileChange({ screenCount = 1 } = {}) {
  const navigation = useNavigation();
  const saveSession = useSaveState(sessionStore);
  const showToast = useShowToast();

  return async function completeChange(profile, message) {
    if (navigation.isFocused()) navigation.pop(screenCount);
    showToast({ message });
    await saveSession((session) => updateSession(session, { profile }));
  };
}
