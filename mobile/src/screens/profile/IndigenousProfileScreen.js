import { indigenousProfileSchema } from '@mapire/domain/accounts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { updateIndigenousProfile } from '../../api/accounts';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconText } from '../../components/IconText';
import { IndigenousProfileFields } from '../../components/profile/IndigenousProfileFields';
import { useDependencies } from '../../context/DependenciesContext';
import { useAction } from '../../hooks/useAction';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useProfile } from '../../hooks/useProfile';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { ProfileForm } from './components/ProfileForm';
import { useProfileChange } from './hooks/useProfileChange';

export function IndigenousProfileScreen() {
  const { t } = useTranslation();
  const { backend } = useDependencies();
  const completeChange = useProfileChange();
  const removalSheet = useDisclosure();
  // The live profile changes before the screen closes, which would swap the buttons.
  const [initialProfile] = useState(useProfile());
  const form = useSchemaForm(indigenousProfileSchema, {
    isIndigenous: true,
    indigenousPeople: initialProfile.indigenousPeople,
    community: initialProfile.community ?? '',
  });

  const saving = useAction(async (input) =>
    completeChange(await updateIndigenousProfile(backend, input), t('profile.indigenous.saved')),
  );

  async function removeProfile() {
    form.reset();
    const profile = await updateIndigenousProfile(backend, { isIndigenous: false });
    await completeChange(profile, t('profile.indigenous.removed'));
  }

  return (
    <ProfileForm
      title={t('profile.indigenous.title')}
      submitLabel={t(initialProfile.isIndigenous ? 'profile.save' : 'profile.indigenous.add')}
      form={form}
      saving={saving}
    >
      <Banner tone="success" icon="leaf" message={t('profile.indigenous.benefits')} />
      <IndigenousProfileFields control={form.control} />
      <IconText icon="lock-closed-outline">{t('profile.indigenous.privacyNote')}</IconText>
      {initialProfile.isIndigenous && (
        <Button
          variant="plainDestructive"
          label={t('profile.indigenous.remove')}
          onPress={removalSheet.open}
        />
      )}
      <ConfirmSheet
        isOpen={removalSheet.isOpen}
        onClose={removalSheet.close}
        title={t('profile.indigenous.removeTitle')}
        message={t('profile.indigenous.removeMessage')}
        confirmLabel={t('profile.indigenous.removeConfirm')}
        onConfirm={removeProfile}
      />
    </ProfileForm>
  );
}
