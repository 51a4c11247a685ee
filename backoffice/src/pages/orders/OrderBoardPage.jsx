import { SegmentedControl } from '@mantine/core';
import { ORDER_PROGRESS_STEPS, parseOrderNumber } from '@mapire/domain/orders';
import { idSchema } from '@mapire/domain/schemas';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { NumberSearch } from '../../components/NumberSearch.jsx';
import { Page } from '../../components/Page.jsx';
import { useUrlState } from '../../hooks/useUrlState.js';
import { BoardColumn } from './components/BoardColumn.jsx';
import { OrderPanel } from './components/OrderPanel.jsx';
import { OrderTable } from './components/OrderTable.jsx';
import classes from './OrderBoard.module.css';

const VIEWS = ['board', 'pending_payment', 'cancelled', 'refunded'];

const urlSchema = z.object({
  view: z.enum(VIEWS).catch('board'),
  number: idSchema.catch(null),
  orderId: idSchema.catch(null),
});

export function OrderBoardPage() {
  const { t } = useTranslation();
  const [{ view, number, orderId }, updateUrl] = useUrlState(urlSchema);
  const selection = { openOrderId: orderId, onOpenOrder: (id) => updateUrl({ orderId: id }) };
  const closePanel = () => updateUrl({ orderId: null });

  return (
    <Page
      title={t('orders.title')}
      actions={
        <NumberSearch
          label={t('orders.search')}
          invalidMessage={t('orders.searchInvalid')}
          parseNumber={parseOrderNumber}
          value={number}
          onChange={(value) => updateUrl({ number: value })}
        />
      }
      panel={orderId && <OrderPanel key={orderId} orderId={orderId} onClose={closePanel} />}
    >
      {!number && (
        <SegmentedControl
          aria-label={t('orders.viewLabel')}
          color="brand"
          radius="xl"
          w="fit-content"
          withItemsBorders={false}
          data={VIEWS.map((value) => ({ value, label: t(`orders.views.${value}`) }))}
          value={view}
          onChange={(value) => updateUrl({ view: value })}
        />
      )}
      {view === 'board' && !number ? (
        <div className={classes.board}>
          {ORDER_PROGRESS_STEPS.map((status) => (
            <BoardColumn key={status} status={status} {...selection} />
          ))}
        </div>
      ) : (
        <OrderTable filter={{ status: view, number }} {...selection} />
      )}
    </Page>
  );
}
