import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { defineEnrolmentListQuery } from '../../api/courses';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonCards } from '../../components/Skeleton';
import { SPACING } from '../../constants/theme';
import { useUserId } from '../../context/UserContext';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { CertificateButton } from './components/CertificateButton';
import { CertificateCard } from './components/CertificateCard';

const CertificateRow = memo(function CertificateRow({ enrolment }) {
  return (
    <View style={styles.row}>
      <CertificateCard certificate={enrolment.certificate} />
      {/* The key resets the button's busy and error state when the list recycles the row. */}
      <CertificateButton key={enrolment.id} enrolment={enrolment} variant="secondary" />
    </View>
  );
});

function renderCertificate({ item }) {
  return <CertificateRow enrolment={item} />;
}

export function CertificateListScreen({ navigation }) {
  const { t } = useTranslation();
  const enrolmentsQuery = usePagedQuery(defineEnrolmentListQuery(useUserId(), 'completed'));
  return (
    <Screen
      header={<ScreenHeader title={t('courses.certificates.title')} />}
      offlineMessage={t('courses.certificates.offlineMessage')}
    >
      <PagedList
        query={enrolmentsQuery}
        renderItem={renderCertificate}
        skeleton={<SkeletonCards count={2} />}
        emptyState={
          <EmptyState
            icon="ribbon-outline"
            title={t('courses.certificates.emptyTitle')}
            message={t('courses.certificates.emptyMessage')}
            action={{ label: t('courses.viewAll'), onPress: () => navigation.popTo('Courses') }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingBottom: SPACING.md },
});
