import { APPEAL_MAX_LENGTH, appealSchema } from '@mapire/domain/accounts';
import { useTranslation } from 'react-i18next';
import { appealSuspension } from '../../api/accounts';
import { IconText } from '../../components/IconText';
import { useDependencies } from '../../context/DependenciesContext';
import { useStoreValue } from '../../context/StoreContext';
import { useAction } from '../../hooks/useAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { sessionStore } from '../../stores/sessionStore';
import { MultilineField } from './components/MultilineField';
import { ProfileForm } from './components/ProfileForm';
import { SuspensionCard } from './components/SuspensionCard';

export function AppealScreen({ navigation }) {
  const { t } = useTranslation();
  const { backend } = useDependencies();
  const suspension = useStoreValue(sessionStore, (session) => session.suspension);
  const form = useSchemaForm(appealSchema, { text: '' });

  const submission = useAction(async (input) => {
    await appealSuspension(backend, input);
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <ProfileForm
      title={t('auth.appeal.title')}
      submitLabel={t('auth.appeal.submit')}
      form={form}
      saving={submission}
    >
      <SuspensionCard suspension={suspension} />
      <MultilineField
        control={form.control}
        name="text"
        label={t('auth.appeal.label')}
        placeholder={t('auth.appeal.placeholder')}
        maxLength={APPEAL_MAX_LENGTH}
      />
      <IconText icon="information-circle-outline">{t('auth.appeal.note')}</IconText>
    </ProfileForm>
  );
}
