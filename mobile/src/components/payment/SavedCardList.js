import { formatCardName, formatCardType } from '@mapire/domain/payments';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { deleteSavedCard } from '../../api/payments';
import { useDependencies } from '../../context/DependenciesContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { RowGroup } from '../Card';
import { ConfirmSheet } from '../ConfirmSheet';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { TextButton } from '../TextButton';
import { NEW_CARD_ID } from './usePaymentChoice';

function CardOption({ icon, isSelected, ...rowProps }) {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      leading={<Icon name={icon} />}
      trailing={
        <Icon
          name={isSelected ? 'radio-button-on' : 'radio-button-off'}
          color={isSelected ? 'primary' : 'borderStrong'}
        />
      }
    />
  );
}

function DeleteCardButton({ savedCard }) {
  const { t } = useTranslation();
  const { backend } = useDependencies();
  const confirmation = useDisclosure();
  const cardName = formatCardName(savedCard.card);

  return (
    <>
      <TextButton
        label={t('payments.savedCards.delete', { cardName })}
        color="textSecondary"
        onPress={confirmation.open}
        style={styles.deleteButton}
      />
      <ConfirmSheet
        isOpen={confirmation.isOpen}
        onClose={confirmation.close}
        title={t('payments.savedCards.deleteTitle', { cardName })}
        message={t('payments.savedCards.deleteMessage')}
        confirmLabel={t('payments.savedCards.confirmDelete')}
        onConfirm={() => deleteSavedCard(backend, savedCard.id)}
      />
    </>
  );
}

/** `savedCard` is the selected card, or undefined when the user enters another. */
export function SavedCardList({ savedCards, savedCard, onSelect }) {
  const { t } = useTranslation();
  return (
    <>
      <RowGroup>
        {savedCards.map(({ id, card }) => (
          <CardOption
            key={id}
            icon="card-outline"
            title={formatCardName(card)}
            subtitle={formatCardType(card)}
            isSelected={id === savedCard?.id}
            onPress={() => onSelect(id)}
          />
        ))}
        <CardOption
          icon="add"
          title={t('payments.savedCards.another')}
          isSelected={!savedCard}
          onPress={() => onSelect(NEW_CARD_ID)}
        />
      </RowGroup>
      {savedCard && <DeleteCardButton key={savedCard.id} savedCard={savedCard} />}
    </>
  );
}

const styles = StyleSheet.create({
  deleteButton: { alignSelf: 'flex-end' },
});
