import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { useIsOffline } from '../../../context/NetworkContext';
import { useLessonCompletion } from '../hooks/useLessonCompletion';
import { CertificateButton } from './CertificateButton';

/** The main action once no lesson is pending. */
export function CompletedCourseAction({ course, enrolment, progress }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const completion = useLessonCompletion(course.id);
  if (enrolment.certificate) return <CertificateButton enrolment={enrolment} />;

  if (progress.isSending) {
    return (
      <Banner
        tone="success"
        icon="ribbon-outline"
        title={t('courses.certificate.pendingTitle')}
        message={t(`courses.certificate.${isOffline ? 'pendingOffline' : 'pendingOnline'}`)}
      />
    );
  }

  // Staff removed the lessons that were pending. Repeating a completion issues the certificate.
  return (
    <>
      <ErrorBanner error={completion.error} />
      <Button
        icon="ribbon-outline"
        label={t('courses.certificate.request')}
        onPress={() => completion.run(course.lessons[0].id)}
      />
    </>
  );
}
