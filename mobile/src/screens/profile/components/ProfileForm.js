import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { DiscardChangesSheet } from '../../../components/DiscardChangesSheet';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { isNationalIdRefusal } from '../../../components/profile/PersonalDataFields';
import { Screen, ScrollContent } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';

/** The frame of a screen whose `form` is submitted to the `useAction` result `saving`. */
export function ProfileForm({ title, submitLabel, form, saving, children }) {
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control: form.control });

  const footer = (
    <>
      {!isNationalIdRefusal(saving.error) && <ErrorBanner error={saving.error} />}
      <Button
        label={submitLabel}
        isBusy={saving.isPending}
        onPress={form.handleSubmit(saving.run)}
      />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={title} />}
      offlineMessage={t('auth.offlineMessage')}
      footer={footer}
    >
      <ScrollContent>{children}</ScrollContent>
      <DiscardChangesSheet hasChanges={isDirty && !saving.isPending} />
    </Screen>
  );
}
