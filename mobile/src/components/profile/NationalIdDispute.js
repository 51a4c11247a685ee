import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { disputeNationalId } from '../../api/accounts';
import { useDependencies } from '../../context/DependenciesContext';
import { useAction } from '../../hooks/useAction';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';
import { ErrorBanner } from '../ErrorBanner';

function DisputeOffer({ getValues }) {
  const { t } = useTranslation();
  const { backend } = useDependencies();
  const dispute = useAction(async () => {
    await disputeNationalId(backend, getValues());
    return { isSent: true };
  });

  if (dispute.data?.isSent) {
    return (
      <Banner
        tone="success"
        icon="checkmark-circle-outline"
        title={t('profile.dispute.sentTitle')}
        message={t('profile.dispute.sentMessage')}
      />
    );
  }
  return (
    <Card>
      <AppText color="textSecondary">{t('profile.dispute.message')}</AppText>
      <ErrorBanner error={dispute.error} />
      <Button
        variant="secondary"
        label={t('profile.dispute.submit')}
        isBusy={dispute.isPending}
        onPress={dispute.run}
      />
    </Card>
  );
}

/** Offers to dispute the form's cédula while the server refuses it as registered. */
export function NationalIdDispute({ form }) {
  const { errors } = useFormState({ control: form.control, name: 'nationalId' });
  if (errors.nationalId?.message !== 'national_id_in_use') return null;
  return <DisputeOffer getValues={form.getValues} />;
}
