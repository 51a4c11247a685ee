import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/Button';
import { ErrorBanner } from '../../../../components/ErrorBanner';
import { FieldError } from '../../../../components/Field';

export function SubmitBar({ submission, isDisabled }) {
  const { t } = useTranslation();
  // A field with an error can be scrolled out of view, so the count is repeated beside the button.
  const errorCount = Object.keys(useFormState().errors).length;

  return (
    <>
      {errorCount > 0 && <FieldError message={t('common.invalidFields', { count: errorCount })} />}
      <ErrorBanner error={submission.error} />
      <Button
        label={t('reportForm.submit')}
        isBusy={submission.isPending}
        isDisabled={isDisabled}
        onPress={submission.run}
      />
    </>
  );
}
