import { formatInteger } from '@mapire/domain/formats';
import { convertUsdToVes, formatUsd, formatVes } from '@mapire/domain/money';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BRAND_COLORS, MAX_FONT_SCALES, RADII, SPACING, TEXT_STYLES } from '../../constants/theme';
import { useStoreValue } from '../../context/StoreContext';
import { useRate } from '../../hooks/useRate';
import { useWallet } from '../../hooks/useWallet';
import { walletStore } from '../../stores/walletStore';
import { AppText } from '../AppText';
import { BrandBackground } from '../BrandBackground';
import { Icon } from '../Icon';
import { Skeleton } from '../Skeleton';
import { Touchable } from '../Touchable';
import { WalletShortcuts } from './WalletShortcuts';

function PointsPill({ points, isHidden }) {
  const { t } = useTranslation();
  const amount = isHidden ? t('wallet.hiddenAmount') : formatInteger(points);
  return (
    <View style={styles.pointsPill}>
      <Icon name="star" size="xs" color={BRAND_COLORS.dark} />
      <AppText
        variant="label"
        weight="bold"
        color={BRAND_COLORS.dark}
        maxFontSizeMultiplier={MAX_FONT_SCALES.bar}
      >
        {t('wallet.points', { count: isHidden ? 0 : points, amount })}
      </AppText>
    </View>
  );
}

function Balance({ balanceUsdCents, isHidden }) {
  const { t } = useTranslation();
  const { usdToVes } = useRate();
  const vesText = usdToVes && formatVes(convertUsdToVes(balanceUsdCents, usdToVes));
  return (
    <>
      <AppText variant="display" color={BRAND_COLORS.white}>
        {isHidden ? t('wallet.hiddenAmount') : formatUsd(balanceUsdCents)}
      </AppText>
      <AppText
        color={BRAND_COLORS.textOnBrand}
        maxFontSizeMultiplier={MAX_FONT_SCALES.bar}
        isNumeric
      >
        {isHidden ? t('wallet.balanceHidden') : vesText}
      </AppText>
    </>
  );
}

function MissingBalance({ hasFailed }) {
  const { t } = useTranslation();
  if (hasFailed) return <AppText color={BRAND_COLORS.white}>{t('wallet.loadFailed')}</AppText>;
  return <Skeleton style={styles.skeleton} />;
}

/** The balance, the points and the ways to spend them. Unless `isStatic`, it opens the wallet. */
export function WalletCard({ isStatic = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: wallet, error } = useWallet();
  const isHidden = useStoreValue(walletStore, (state) => state.isBalanceHidden);

  const summary = (
    <>
      <View style={styles.header}>
        <View style={styles.title}>
          <AppText color={BRAND_COLORS.textOnBrand} maxFontSizeMultiplier={MAX_FONT_SCALES.bar}>
            {t('wallet.cardTitle')}
          </AppText>
          {!isStatic && <Icon name="chevron-forward" size="xs" color={BRAND_COLORS.textOnBrand} />}
        </View>
        {wallet && <PointsPill points={wallet.points} isHidden={isHidden} />}
      </View>
      <View style={styles.balance}>
        {wallet ? (
          <Balance balanceUsdCents={wallet.balanceUsdCents} isHidden={isHidden} />
        ) : (
          <MissingBalance hasFailed={Boolean(error)} />
        )}
      </View>
    </>
  );

  return (
    <BrandBackground style={styles.card}>
      {isStatic ? (
        <View accessible>{summary}</View>
      ) : (
        <Touchable onPress={() => navigation.navigate('Wallet')}>{summary}</Touchable>
      )}
      <WalletShortcuts />
    </BrandBackground>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.sheet },
  header: {
    minHeight: TEXT_STYLES.label.lineHeight + 2 * SPACING.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs },
  pointsPill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: BRAND_COLORS.gold,
  },
  balance: {
    minHeight: TEXT_STYLES.display.lineHeight + TEXT_STYLES.body.lineHeight,
    justifyContent: 'center',
  },
  skeleton: {
    width: '45%',
    height: TEXT_STYLES.display.lineHeight,
    borderRadius: RADII.input,
    backgroundColor: BRAND_COLORS.surfaceOnBrand,
  },
});
