import { Avatar, Badge, Card, Stack, Text } from '@mantine/core';
import { calculateUsdPrice, getThumbnailUrl } from '@mapire/domain/catalogue';
import { calculateVesPrice, formatUsd, formatUsdReference, formatVes } from '@mapire/domain/money';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IoImageOutline } from 'react-icons/io5';
import { defineRatesInForceQuery } from '../../../api/payments.js';
import { useLiveQuery } from '../../../hooks/useLiveQuery.js';
import { useNow } from '../../../hooks/useNow.js';
import { productPricingSchema } from '../forms/productForm.js';

const CARD_WIDTH = 200;
const PHOTO_HEIGHT = 150;

function Price({ pricing }) {
  const ratesQuery = useLiveQuery(defineRatesInForceQuery(useNow()));
  const usdToVes = ratesQuery.data?.[0]?.usdToVes;
  const usdCents = calculateUsdPrice(pricing);

  return (
    <div>
      <Text fw={800}>
        {usdToVes ? formatVes(calculateVesPrice({ ...pricing, usdToVes })) : formatUsd(usdCents)}
      </Text>
      <Text size="xs" c="dimmed">
        {usdToVes && `${formatUsdReference(usdCents)} `}
        {pricing.discountPct > 0 && <s>{formatUsd(pricing.priceUsdCents)}</s>}
      </Text>
    </div>
  );
}

/** The product's card in the Market, as the form holds it now, which can be incomplete. */
export function ProductPreview({ control }) {
  const { t } = useTranslation();
  const values = useWatch({ control });
  const { data: pricing } = productPricingSchema.safeParse(values);

  return (
    <Card withBorder w={CARD_WIDTH} mx="auto" my="md" p={0} radius="lg">
      <Avatar
        src={getThumbnailUrl(values)}
        alt=""
        color="primary"
        radius={0}
        w="100%"
        h={PHOTO_HEIGHT}
      >
        <IoImageOutline aria-hidden size={24} />
      </Avatar>
      {pricing?.discountPct > 0 && (
        <Badge variant="filled" color="error" pos="absolute" top={8} left={8}>
          {t('catalogue.products.discountMark', pricing)}
        </Badge>
      )}
      <Stack gap={4} p="sm">
        <Text size="sm" lineClamp={2}>
          {values.name || t('catalogue.products.unnamed')}
        </Text>
        {pricing && <Price pricing={pricing} />}
      </Stack>
    </Card>
  );
}
