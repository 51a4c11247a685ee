import { formatNationalId, personalDataSchema } from '@mapire/domain/accounts';
import { useTranslation } from 'react-i18next';
import { updatePersonalData } from '../../api/accounts';
import { IconText } from '../../components/IconText';
import {
  PersonalDataFields,
  showNationalIdError,
} from '../../components/profile/PersonalDataFields';
import { useDependencies } from '../../context/DependenciesContext';
import { useAction } from '../../hooks/useAction';
import { useProfile } from '../../hooks/useProfile';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { ProfileForm } from './components/ProfileForm';
import { useProfileChange } from './hooks/useProfileChange';

export function PersonalDataScreen() {
  const { t } = useTranslation();
  const { backend } = useDependencies();
  const { fullName, nationalId, state } = useProfile();
  const completeChange = useProfileChange();
  const form = useSchemaForm(personalDataSchema, {
    fullName,
    nationalId: formatNationalId(nationalId),
    state,
  });

  const saving = useAction(
    async (input) =>
      completeChange(await updatePersonalData(backend, input), t('profile.personalData.saved')),
    { onError: (error) => showNationalIdError(form, error) },
  );

  return (
    <ProfileForm
      title={t('profile.personalData.title')}
      submitLabel={t('profile.save')}
      form={form}
      saving={saving}
    >
      <PersonalDataFields form={form} />
      <IconText icon="lock-closed-outline">{t('profile.personalData.privacyNote')}</IconText>
    </ProfileForm>
  );
}
