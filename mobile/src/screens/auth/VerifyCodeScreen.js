import { signInWithOtp } from '../../api/accounts';
import { CodeVerification } from '../../components/profile/CodeVerification';
import { useDependencies } from '../../context/DependenciesContext';
import { useSaveState } from '../../context/StoreContext';
import { sessionStore, startSession } from '../../stores/sessionStore';

export function VerifyCodeScreen() {
  const { backend } = useDependencies();
  const saveSession = useSaveState(sessionStore);
  const signIn = async (input) => saveSession(startSession(await signInWithOtp(backend, input)));
  return <CodeVerification verifyCode={signIn} />;
}
