import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { useCertificateDownload } from '../hooks/useCertificateDownload';

export function CertificateButton({ enrolment, variant }) {
  const { t } = useTranslation();
  const download = useCertificateDownload(enrolment);
  return (
    <>
      <ErrorBanner error={download.error} />
      <Button
        variant={variant}
        icon="download-outline"
        label={t('courses.certificate.download')}
        isBusy={download.isPending}
        onPress={download.run}
      />
    </>
  );
}
