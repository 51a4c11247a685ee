import { getProblem, requiresIndigenousProfile } from '@mapire/domain/reports';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { IconText } from '../../components/IconText';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useProfile } from '../../hooks/useProfile';
import { CategoryList } from './components/form/CategoryList';
import { DescriptionField } from './components/form/DescriptionField';
import { DuplicateOffer } from './components/form/DuplicateOffer';
import { EmergencyBanner } from './components/form/EmergencyBanner';
import { LocationFields } from './components/form/LocationFields';
import { MetroStationField } from './components/form/MetroStationField';
import { ModeFields } from './components/form/ModeFields';
import { PhotosField } from './components/form/PhotosField';
import { SaveIndicator } from './components/form/SaveIndicator';
import { SubjectFields } from './components/form/SubjectFields';
import { SubmitBar } from './components/form/SubmitBar';
import { OutageSummary } from './components/OutageSummary';
import { useDuplicateReport } from './hooks/useDuplicateReport';
import { useGpsPosition } from './hooks/useGpsPosition';
import { useReportForm } from './hooks/useReportForm';
import { useReportPhotos } from './hooks/useReportPhotos';
import { useReportSubmission } from './hooks/useReportSubmission';

/** `route.params` holds the `reportId` of a saved form, or a `category` and `subcategory` to start from. */
export function NewReportScreen({ route }) {
  const { t } = useTranslation();
  const { isIndigenous } = useProfile();
  const { form, reportId, saveForm, saveStatus, isResumed, shouldLocateOnOpen } = useReportForm(
    route.params ?? {},
  );
  const gps = useGpsPosition(form, shouldLocateOnOpen);
  const photos = useReportPhotos({ form, saveForm, isResumed });
  const [mode, category, subcategory, problemType, parishId, metroStation, followUpOf] = useWatch({
    control: form.control,
    name: [
      'mode',
      'category',
      'subcategory',
      'problemType',
      'parishId',
      'metroStation',
      'followUpOf',
    ],
  });
  const subject = { mode, category, subcategory, problemType, parishId, metroStation };
  const problem = getProblem(subject);
  // A draft or a copied report keeps its category after the indigenous profile is removed.
  const isSubjectAllowed = isIndigenous || !requiresIndigenousProfile(subject);
  const duplicate = useDuplicateReport(reportId, subject);
  const submission = useReportSubmission({
    form,
    reportId,
    gps,
    queuedAt: route.params?.queuedAt,
    hasDuplicate: Boolean(duplicate),
  });

  return (
    <FormProvider {...form}>
      <Screen
        header={
          <ScreenHeader
            title={t(followUpOf ? 'reportForm.followUp.title' : 'reportForm.title')}
            actions={<SaveIndicator status={saveStatus} />}
          />
        }
        offlineMessage={t('home.offlineMessage')}
        footer={
          subcategory && (
            <SubmitBar submission={submission} isDisabled={photos.isAdding || !isSubjectAllowed} />
          )
        }
      >
        {subcategory ? (
          <ScrollContent key="fields">
            {followUpOf && (
              <Banner
                tone="orange"
                icon="repeat"
                title={t('reportForm.followUp.bannerTitle', { number: followUpOf.number })}
                message={t('reportForm.followUp.bannerMessage')}
              />
            )}
            <SubjectFields subject={subject} isAllowed={isSubjectAllowed} />
            {problem?.isUrgent && <EmergencyBanner />}
            {isIndigenous && <ModeFields gps={gps} />}
            {duplicate && <DuplicateOffer duplicate={duplicate} submission={submission} />}
            <OutageSummary report={subject} />
            <DescriptionField openingSentence={problem?.openingSentence} />
            {category === 'metro' ? <MetroStationField /> : <LocationFields gps={gps} />}
            <PhotosField photos={photos} />
            <IconText icon="lock-closed-outline">{t('reportForm.privacyNote')}</IconText>
          </ScrollContent>
        ) : (
          <ScrollContent key="categories">
            <AppText variant="title" role="heading">
              {t('reportForm.chooseSubject')}
            </AppText>
            <CategoryList />
          </ScrollContent>
        )}
      </Screen>
    </FormProvider>
  );
}
