import { profileSchema } from '@mapire/domain/accounts';
import { useTranslation } from 'react-i18next';
import { createProfile } from '../../api/accounts';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { ErrorBanner } from '../../components/ErrorBanner';
import { IndigenousProfileFields } from '../../components/profile/IndigenousProfileFields';
import {
  isNationalIdRefusal,
  PersonalDataFields,
  showNationalIdError,
} from '../../components/profile/PersonalDataFields';
import { Screen, ScrollContent } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { useDependencies } from '../../context/DependenciesContext';
import { useSaveState, useStoreValue } from '../../context/StoreContext';
import { useAction } from '../../hooks/useAction';
import { useFormField, useSchemaForm } from '../../hooks/useSchemaForm';
import { useSignOut } from '../../hooks/useSignOut';
import { sessionStore, updateSession } from '../../stores/sessionStore';
import { PrivacyLink } from './components/PrivacyLink';

const EMPTY_PROFILE = {
  fullName: '',
  nationalId: '',
  state: null,
  isIndigenous: false,
  indigenousPeople: null,
  community: '',
};

function Introduction({ wasReleased }) {
  const { t } = useTranslation();
  if (wasReleased) {
    return (
      <Banner tone="warning" icon="id-card-outline" message={t('auth.createProfile.released')} />
    );
  }
  return <AppText color="textSecondary">{t('auth.createProfile.subtitle')}</AppText>;
}

export function CreateProfileScreen() {
  const { t } = useTranslation();
  const { backend } = useDependencies();
  const saveSession = useSaveState(sessionStore);
  const wasReleased = useStoreValue(sessionStore, (session) => session.wasNationalIdReleased);
  const signOut = useSignOut();
  const form = useSchemaForm(profileSchema, EMPTY_PROFILE);
  const isIndigenous = useFormField(form.control, 'isIndigenous');

  const creation = useAction((input) => createProfile(backend, input), {
    onSuccess: (profile) => saveSession((session) => updateSession(session, { profile })),
    onError: (error) => showNationalIdError(form, error),
  });

  const footer = (
    <>
      {!isNationalIdRefusal(creation.error) && <ErrorBanner error={creation.error} />}
      <Button
        label={t(wasReleased ? 'auth.createProfile.resubmit' : 'auth.createProfile.submit')}
        isBusy={creation.isPending}
        onPress={form.handleSubmit(creation.run)}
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
        <Introduction wasReleased={wasReleased} />
        <PersonalDataFields form={form} />
        <RowGroup>
          <SwitchRow
            icon="leaf"
            tone="success"
            title={t('auth.createProfile.indigenousTitle')}
            subtitle={t('auth.createProfile.indigenousHint')}
            value={isIndigenous.value}
            onChange={isIndigenous.onChange}
          />
        </RowGroup>
        {isIndigenous.value && <IndigenousProfileFields control={form.control} />}
        <PrivacyLink />
        <Button variant="plain" label={t('auth.createProfile.switchAccount')} onPress={signOut} />
      </ScrollContent>
    </Screen>
  );
}
