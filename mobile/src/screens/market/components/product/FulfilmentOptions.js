import { findGameInProgress, findNextGame, isService } from '@mapire/domain/catalogue';
import { formatDateTime } from '@mapire/domain/formats';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../../components/Card';
import { ListRow } from '../../../../components/ListRow';
import { Sheet } from '../../../../components/Sheet';
import { useDisclosure } from '../../../../hooks/useDisclosure';
import { useNow } from '../../../../hooks/useNow';

function describeGame(t, merchant, now) {
  const currentGame = findGameInProgress(merchant, now);
  if (currentGame) return t('market.fulfilment.gameInProgress', { name: currentGame.name });

  const nextGame = findNextGame(merchant, now);
  if (!nextGame) return t('market.fulfilment.noGame');
  return t('market.fulfilment.nextGame', {
    name: nextGame.name,
    startTime: formatDateTime(nextGame.startsAt, now),
  });
}

export function FulfilmentOptions({ product, merchant, coverageText }) {
  const { t } = useTranslation();
  const now = useNow();
  const storesSheet = useDisclosure();

  return (
    <>
      <RowGroup>
        {product.stadiumEligible && (
          <ListRow
            icon="baseball"
            tone="success"
            title={t('market.fulfilment.stadium')}
            subtitle={describeGame(t, merchant, now)}
          />
        )}
        {coverageText && !isService(product) && (
          <ListRow
            icon="bicycle"
            tone="success"
            title={t('market.delivery.title')}
            subtitle={t('market.delivery.detail', { zones: coverageText })}
          />
        )}
        <ListRow
          icon="storefront"
          tone="info"
          title={t(isService(product) ? 'market.fulfilment.redeem' : 'market.fulfilment.pickup')}
          subtitle={t('market.fulfilment.storeCount', {
            count: merchant.stores.length,
            merchantName: merchant.name,
          })}
          onPress={storesSheet.open}
        />
      </RowGroup>
      <Sheet isOpen={storesSheet.isOpen} onClose={storesSheet.close} title={merchant.name}>
        <RowGroup>
          {merchant.stores.map(({ id, name, address }) => (
            <ListRow key={id} icon="location" tone="info" title={name} subtitle={address} />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
