import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../../components/Card';
import { ListRow } from '../../../../components/ListRow';

/** Opens the report that `report[linkField]` names. `linkField` is "followUp" or "followUpOf". */
export function LinkedReportRow({ report, linkField }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: reportId, number } = report[linkField];
  return (
    <RowGroup>
      <ListRow
        icon="repeat"
        tone="orange"
        title={t(`reports.links.${linkField}.title`, { number })}
        subtitle={t(`reports.links.${linkField}.subtitle`)}
        onPress={() => navigation.navigate('ReportDetail', { reportId }, { pop: true })}
      />
    </RowGroup>
  );
}
