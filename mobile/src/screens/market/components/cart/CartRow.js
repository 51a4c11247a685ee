import { getMaxQty, getThumbnailUrl } from '@mapire/domain/catalogue';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { ConfirmSheet } from '../../../../components/ConfirmSheet';
import { IconButton } from '../../../../components/IconButton';
import { Photo } from '../../../../components/Photo';
import { Touchable } from '../../../../components/Touchable';
import { RADII, SPACING } from '../../../../constants/theme';
import { useCartActions } from '../../../../hooks/useCart';
import { useDisclosure } from '../../../../hooks/useDisclosure';
import { useHasLargeText } from '../../../../hooks/useHasLargeText';
import { useMarketNavigation } from '../../hooks/useMarketNavigation';
import { ProductPrice } from '../ProductPrice';
import { QuantityStepper } from '../QuantityStepper';
import { PriceChangeNotice, StockNotice } from './CartNotices';

const PHOTO_SIZE = 72;

/** Takes the fields of a cart line as separate props, so only a changed row renders again. */
export const CartRow = memo(function CartRow({
  product,
  qty,
  availability,
  previousPriceUsdCents,
  usdToVes,
}) {
  const { t } = useTranslation();
  const { openProduct } = useMarketNavigation();
  const { setQty, removeItems } = useCartActions();
  const removeSheet = useDisclosure();
  const hasPhoto = !useHasLargeText();
  const { id, name } = product;
  const maxQty = getMaxQty(product);

  return (
    <View style={styles.row}>
      <Touchable onPress={() => openProduct(id)} style={styles.product}>
        {hasPhoto && <Photo uri={getThumbnailUrl(product)} style={styles.photo} />}
        <View style={styles.texts}>
          <AppText>{name}</AppText>
          <ProductPrice product={product} usdToVes={usdToVes} hasUnitLabel={qty > 1} />
        </View>
      </Touchable>
      {maxQty > 0 && (
        <View style={[styles.controls, hasPhoto && styles.indentedControls]}>
          <QuantityStepper
            name={name}
            qty={qty}
            maxQty={maxQty}
            onChange={(newQty) => setQty(id, newQty)}
          />
          <IconButton
            icon="trash-outline"
            color="textSecondary"
            label={t('cart.remove.label', { name })}
            onPress={removeSheet.open}
          />
        </View>
      )}
      {previousPriceUsdCents !== null && maxQty > 0 && (
        <PriceChangeNotice product={product} previousPriceUsdCents={previousPriceUsdCents} />
      )}
      <StockNotice product={product} availability={availability} />
      <ConfirmSheet
        isOpen={removeSheet.isOpen}
        onClose={removeSheet.close}
        title={t('cart.remove.title')}
        message={t('cart.remove.message', { name })}
        confirmLabel={t('cart.remove.confirm')}
        onConfirm={() => removeItems([id])}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, padding: SPACING.md },
  product: { flexDirection: 'row', gap: SPACING.md },
  photo: { width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: RADII.input },
  texts: { flex: 1, gap: SPACING.xs },
  controls: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  indentedControls: { paddingLeft: PHOTO_SIZE + SPACING.md },
});
