import { useTranslation } from 'react-i18next';
import { COVERAGE_QUERY } from '../../api/catalogue.js';
import { Page } from '../../components/Page.jsx';
import { QueryContent } from '../../components/QueryContent.jsx';
import { useLiveQuery } from '../../hooks/useLiveQuery.js';
import { CoverageEditor } from './components/CoverageEditor.jsx';

export function CoveragePage() {
  const { t } = useTranslation();
  const coverageQuery = useLiveQuery(COVERAGE_QUERY);

  return (
    <Page title={t('catalogue.coverage.title')}>
      <QueryContent query={coverageQuery}>
        {(coverage) => <CoverageEditor coverage={coverage} />}
      </QueryContent>
    </Page>
  );
}
