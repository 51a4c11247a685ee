import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { PaymentSheet } from '../../../components/payment/PaymentSheet';
import { PaymentUnavailableBanner } from '../../../components/payment/PaymentUnavailableBanner';
import { Section } from '../../../components/Section';
import { SPACING } from '../../../constants/theme';
import { DestinationFields } from './DestinationFields';
import { DiscountCodeField } from './DiscountCodeField';
import { FinancingFields } from './FinancingFields';
import { PaymentSources } from './PaymentSources';
import { QuoteSummary } from './QuoteSummary';

export function CheckoutForm({ checkout }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { cart, quote, discount, isLocked, paymentSheet } = checkout;

  return (
    <>
      <PaymentUnavailableBanner />
      {cart.unavailableProduct && !isLocked && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          message={t('checkout.unavailableProduct', { name: cart.unavailableProduct.name })}
          actions={[{ label: t('checkout.reviewPurchase'), onPress: navigation.goBack }]}
        />
      )}
      <View style={[styles.sections, isLocked && styles.lockedSections]}>
        <Section title={t('checkout.destination.title')}>
          <DestinationFields checkout={checkout} />
        </Section>
        <Section title={t('checkout.payment.title')}>
          <FinancingFields checkout={checkout} />
          <PaymentSources checkout={checkout} />
          <DiscountCodeField discount={discount} totals={quote.totals} />
        </Section>
        <Section title={t('checkout.summary.title')}>
          <QuoteSummary checkout={checkout} />
        </Section>
      </View>
      <PaymentSheet
        isCardOnly
        isOpen={paymentSheet.isOpen}
        onClose={paymentSheet.close}
        title={t(quote.financing ? 'checkout.payment.downPaymentSheet' : 'checkout.payment.sheet')}
        amountVesCents={quote.totals.cardVesCents}
        amountUsdCents={quote.totals.cardUsdCents}
        request={checkout.request}
        onConfirm={checkout.placeOrder}
      />
    </>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.xl },
  lockedSections: { opacity: 0.6, pointerEvents: 'none' },
});
