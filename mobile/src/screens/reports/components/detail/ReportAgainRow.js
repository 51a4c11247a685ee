import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../../components/Card';
import { ListRow } from '../../../../components/ListRow';
import { useAction } from '../../../../hooks/useAction';
import { useOpenFilledForm } from '../../hooks/useOpenFilledForm';
import { copyReportValues } from '../../reportFormValues';

export function ReportAgainRow({ report }) {
  const { t } = useTranslation();
  const openFilledForm = useOpenFilledForm();
  const copying = useAction(() => openFilledForm(copyReportValues(report)));

  return (
    <RowGroup>
      <ListRow
        icon="refresh"
        title={t('reports.reportAgain.title')}
        subtitle={t('reports.reportAgain.subtitle')}
        onPress={() => copying.run()}
      />
    </RowGroup>
  );
}
