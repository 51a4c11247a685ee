import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  defineCourseListQuery,
  defineEnrolmentListQuery,
  defineLatestActiveEnrolmentQuery,
} from '../../api/courses';
import { ChipGroup } from '../../components/ChipGroup';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SPACING } from '../../constants/theme';
import { useUserId } from '../../context/UserContext';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useRate } from '../../hooks/useRate';
import { ContinueCard } from './components/ContinueCard';
import {
  CatalogueCourseCard,
  CourseCardSkeletons,
  EnrolledCourseCard,
} from './components/CourseCard';

const FILTERS = ['all', 'free', 'paid', 'enrolled'];

function renderEnrolment({ item }) {
  return <EnrolledCourseCard enrolment={item} />;
}

export function CourseListScreen({ navigation }) {
  const { t } = useTranslation();
  const userId = useUserId();
  const { usdToVes } = useRate();
  const [filter, setFilter] = useState('all');
  const isEnrolledFilter = filter === 'enrolled';
  const latestEnrolment = useLiveQuery(defineLatestActiveEnrolmentQuery(userId)).data?.[0];
  const listQuery = usePagedQuery(
    isEnrolledFilter ? defineEnrolmentListQuery(userId, 'all') : defineCourseListQuery(filter),
  );
  const renderCourse = useCallback(
    ({ item }) => <CatalogueCourseCard course={item} usdToVes={usdToVes} />,
    [usdToVes],
  );

  const certificatesButton = (
    <IconButton
      icon="ribbon-outline"
      label={t('courses.certificates.title')}
      onPress={() => navigation.navigate('Certificates')}
    />
  );
  const listHeader = (
    <View style={styles.listHeader}>
      {latestEnrolment && <ContinueCard enrolment={latestEnrolment} />}
      <View style={styles.filters}>
        <ChipGroup
          isScrollable
          label={t('courses.filterLabel')}
          options={FILTERS.map((value) => ({ value, label: t(`courses.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      </View>
    </View>
  );

  return (
    <Screen header={<ScreenHeader title={t('courses.title')} actions={certificatesButton} />}>
      <PagedList
        query={listQuery}
        header={listHeader}
        renderItem={isEnrolledFilter ? renderEnrolment : renderCourse}
        skeleton={<CourseCardSkeletons count={4} />}
        emptyState={
          <EmptyState
            icon="school-outline"
            title={t(`courses.emptyTitles.${filter}`)}
            message={t(isEnrolledFilter ? 'courses.noEnrolmentsMessage' : 'courses.emptyMessage')}
            action={
              filter !== 'all' && { label: t('courses.viewAll'), onPress: () => setFilter('all') }
            }
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: SPACING.sm },
  // The chips scroll from edge to edge and bring their own gutter and vertical padding.
  filters: { marginHorizontal: -SPACING.lg, marginBottom: -SPACING.xs },
});
