import { Badge, Button, Group, Paper, SimpleGrid, Text, Title } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { formatShortVes } from '@mapire/domain/money';
import { OPERATOR_NAMES } from '@mapire/domain/topups';
import { useTranslation } from 'react-i18next';
import { TOPUP_OPERATORS_QUERY } from '../../../api/payments.js';
import { QueryContent } from '../../../components/QueryContent.jsx';
import { useLiveQuery } from '../../../hooks/useLiveQuery.js';
import { TopupAmountsForm } from './TopupAmountsForm.jsx';

function OperatorCard({ operatorId, amountsVesCents = [] }) {
  const { t } = useTranslation();
  const [isFormOpen, form] = useDisclosure();

  return (
    <Paper withBorder p="md" pt="xs" role="group" aria-label={OPERATOR_NAMES[operatorId]}>
      <Group justify="space-between" mb="xs">
        <Title order={3}>{OPERATOR_NAMES[operatorId]}</Title>
        <Button variant="subtle" px="xs" mr={-8} onClick={form.open}>
          {t('billers.topups.edit')}
        </Button>
      </Group>
      <Group gap={6}>
        {amountsVesCents.map((amount) => (
          <Badge key={amount} color="primary">
            {formatShortVes(amount)}
          </Badge>
        ))}
      </Group>
      {amountsVesCents.length === 0 && (
        <Text size="sm" c="dimmed">
          {t('billers.topups.none')}
        </Text>
      )}
      {isFormOpen && (
        <TopupAmountsForm
          operatorId={operatorId}
          amountsVesCents={amountsVesCents}
          onClose={form.close}
        />
      )}
    </Paper>
  );
}

export function OperatorCards() {
  return (
    <QueryContent query={useLiveQuery(TOPUP_OPERATORS_QUERY)}>
      {(operators) => (
        <SimpleGrid cols={{ base: 1, md: 3 }} spacing="sm">
          {Object.keys(OPERATOR_NAMES).map((operatorId) => (
            <OperatorCard
              key={operatorId}
              operatorId={operatorId}
              amountsVesCents={operators.find(({ id }) => id === operatorId)?.amountsVesCents}
            />
          ))}
        </SimpleGrid>
      )}
    </QueryContent>
  );
}
