import { Badge, Button, Group, Paper, SimpleGrid, Text, Title } from '@mantine/core';
import { formatShortVes } from '@mapire/domain/money';
import { OPERATOR_NAMES } from '@mapire/domain/topups';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TOPUP_OPERATORS_QUERY } from '../../../api/payments.js';
import { QueryContent } from '../../../components/QueryContent.jsx';
import { useLiveQuery } from '../../../hooks/useLiveQuery.js';
import { TopupAmountsForm } from './TopupAmountsForm.jsx';

/** An operator has no document until its amounts are first saved. */
function listOperators(savedOperators) {
  return Object.keys(OPERATOR_NAMES).map(
    (id) =>
      savedOperators.find((operator) => operator.id === id) ?? {
        id,
        revision: 0,
        amountsVesCents: [],
      },
  );
}

function OperatorCard({ operator }) {
  const { t } = useTranslation();
  const { id: operatorId, amountsVesCents } = operator;
  // A copy that does not follow the live document, so the server can refuse a stale edit.
  const [editedOperator, setEditedOperator] = useState(null);

  return (
    <Paper withBorder p="md" pt="xs" role="group" aria-label={OPERATOR_NAMES[operatorId]}>
      <Group justify="space-between" mb="xs">
        <Title order={3}>{OPERATOR_NAMES[operatorId]}</Title>
        <Button variant="subtle" px="xs" mr={-8} onClick={() => setEditedOperator(operator)}>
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
      {editedOperator && (
        <TopupAmountsForm operator={editedOperator} onClose={() => setEditedOperator(null)} />
      )}
    </Paper>
  );
}

export function OperatorCards() {
  return (
    <QueryContent query={useLiveQuery(TOPUP_OPERATORS_QUERY)}>
      {(savedOperators) => (
        <SimpleGrid cols={{ base: 1, md: 3 }} spacing="sm">
          {listOperators(savedOperators).map((operator) => (
            <OperatorCard key={operator.id} operator={operator} />
          ))}
        </SimpleGrid>
      )}
    </QueryContent>
  );
}
