import { formatParish, getParish } from '@mapire/domain/areas';
import { useTranslation } from 'react-i18next';
import { defineParishNoticesQuery } from '../../api/outages';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useHomeParish } from '../../hooks/useHomeParish';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { RowGroup } from '../Card';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { OutageNoticeCard } from './OutageNoticeCard';
import { ParishSheet } from './ParishSheet';

function Notices({ parishId, isChosen, onChangeParish }) {
  const { t } = useTranslation();
  const { data: notices } = useLiveQuery(defineParishNoticesQuery(parishId));

  if (notices?.length > 0) {
    return (
      <Section
        title={t('outages.parish.title', { parish: getParish(parishId).name })}
        action={{
          label: t('common.change'),
          'aria-label': t('outages.parish.changeLabel'),
          onPress: onChangeParish,
        }}
      >
        {notices.map((notice) => (
          <OutageNoticeCard key={notice.id} notice={notice} isProblemNamed />
        ))}
      </Section>
    );
  }
  // Whoever chose a parish needs to see the choice, and a way to correct it.
  if (!notices || !isChosen) return null;
  return (
    <RowGroup>
      <ListRow
        icon="map"
        title={t('outages.parish.noNotices')}
        subtitle={formatParish(parishId)}
        actionLabel={t('common.change')}
        onPress={onChangeParish}
      />
    </RowGroup>
  );
}

/** The operators' current notices for the user's parish. It asks for the parish when none is known. */
export function ParishOutageNotices() {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const { parishId, isChosen, chooseParish } = useHomeParish();

  return (
    <>
      {parishId && <Notices parishId={parishId} isChosen={isChosen} onChangeParish={sheet.open} />}
      {parishId === null && (
        <RowGroup>
          <ListRow
            icon="map"
            title={t('outages.parish.choose')}
            subtitle={t('outages.parish.chooseHint')}
            onPress={sheet.open}
          />
        </RowGroup>
      )}
      <ParishSheet sheet={sheet} parishId={parishId} onChange={chooseParish} />
    </>
  );
}
