import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useTranslation } from 'react-i18next';
import { IoAdd } from 'react-icons/io5';
import { defineRatesInForceQuery } from '../../api/payments.js';
import { Page } from '../../components/Page.jsx';
import { useLiveQuery } from '../../hooks/useLiveQuery.js';
import { useNow } from '../../hooks/useNow.js';
import { RateForm } from './components/RateForm.jsx';
import { RateInForce } from './components/RateInForce.jsx';
import { RateTable } from './components/RateTable.jsx';

export function RatePage() {
  const { t } = useTranslation();
  const now = useNow();
  const [isFormOpen, form] = useDisclosure();
  const { data: rates } = useLiveQuery(defineRatesInForceQuery(now));
  const [rate, previousRate] = rates ?? [];

  const enterButton = (
    <Button leftSection={<IoAdd size={18} />} onClick={form.open}>
      {t('rates.enter')}
    </Button>
  );

  return (
    <Page title={t('rates.title')} actions={enterButton}>
      {rates && <RateInForce rate={rate} previousRate={previousRate} now={now} />}
      <RateTable dateInForce={rate?.date} now={now} />
      {isFormOpen && <RateForm rateInForce={rate} now={now} onClose={form.close} />}
    </Page>
  );
}
