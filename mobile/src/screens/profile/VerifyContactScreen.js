import { getContactKind } from '@mapire/domain/accounts';
import { useTranslation } from 'react-i18next';
import { addContact } from '../../api/accounts';
import { CodeVerification } from '../../components/profile/CodeVerification';
import { useDependencies } from '../../context/DependenciesContext';
import { useProfileChange } from './hooks/useProfileChange';

export function VerifyContactScreen() {
  const { t } = useTranslation();
  const { backend } = useDependencies();
  const completeChange = useProfileChange({ screenCount: 2 });

  async function verifyContact(input) {
    const message = t(`profile.contact.${getContactKind(input.phoneOrEmail)}.saved`);
    await completeChange(await addContact(backend, input), message);
  }

  return <CodeVerification verifyCode={verifyContact} />;
}
