import { profileSchema } from '@mapire/domain/accounts';
import { getRefusal } from '@mapire/domain/errors';
import { useTranslation } from 'react-i18next';
import { createProfile, endAuthSession } from '../../api/accounts';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { IndigenousProfileFields } from '../../components/profile/IndigenousProfileFields';
import { StateField } from '../../components/profile/StateField';
import { Screen, ScrollContent } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { FormTextField } from '../../components/TextField';
import { useDependencies } from '../../context/DependenciesContext';
import { useSaveState } from '../../context/StoreContext';
import { useAction } from '../../hooks/useAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { sessionStore } from '../../stores/sessionStore';

const EMPTY_PROFILE = {
  fullName: '',
  nationalId: '',
  state: null,
  isIndigenous: false,
  indigenousPeople: null,
  community: '',
};

function isNationalIdInUse(error) {
  return getRefusal(error)?.reason === 'national_id_in_use';
}

export function CreateProfileScreen() {
  const { t } = useTranslation();
  const { backend } = useDependencies();
  const saveSession = useSaveState(sessionStore);
  const { control, handleSubmit, setError, setFocus } = useSchemaForm(profileSchema, EMPTY_PROFILE);

  const creation = useAction((input) => createProfile(backend, input), {
    onSuccess: (profile) => saveSession({ profile }),
    onError(error) {
      if (isNationalIdInUse(error))
        setError('nationalId', { message: 'national_id_in_use' }, { shouldFocus: true });
    },
  });

  const footer = (
    <>
      {!isNationalIdInUse(creation.error) && <ErrorBanner error={creation.error} />}
      <Button
        label={t('auth.createProfile.submit')}
        isBusy={creation.isPending}
        onPress={handleSubmit(creation.run)}
      />
    </>
  );

  return (
    <Screen
      header={<TabHeader title={t('auth.createProfile.title')} />}
      offlineMessage={t('auth.offlineMessage')}
      footer={footer}
    >
      <ScrollContent>
        <AppText color="textSecondary">{t('auth.createProfile.subtitle')}</AppText>
        <FormTextField
          control={control}
          name="fullName"
          label={t('auth.createProfile.fullName')}
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('nationalId')}
        />
        <FormTextField
          control={control}
          name="nationalId"
          label={t('auth.createProfile.nationalId')}
          placeholder={t('auth.createProfile.nationalIdPlaceholder')}
          hint={t('auth.createProfile.nationalIdHint')}
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="done"
        />
        <StateField control={control} />
        <IndigenousProfileFields control={control} />
        <Button
          variant="plain"
          label={t('auth.createProfile.switchAccount')}
          onPress={() => endAuthSession(backend)}
        />
      </ScrollContent>
    </Screen>
  );
}
