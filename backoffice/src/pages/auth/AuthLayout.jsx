import { Center, Image, Paper, Stack, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import logoUrl from '../../assets/logo.svg';

const BRAND_GRADIENT =
  'linear-gradient(135deg, var(--mapire-brand-gradientStart), var(--mapire-brand-gradientEnd))';

export function AuthLayout({ children }) {
  const { t } = useTranslation();
  return (
    <Center component="main" mih="100dvh" p="md" style={{ background: BRAND_GRADIENT }}>
      <Stack align="center" gap={0} w={460} c="white">
        <Image src={logoUrl} alt="" w={84} />
        <Text fz={40} fw={800} lh={1.2}>
          {t('common.appName')}
        </Text>
        <Text mb="xl">{t('auth.tagline')}</Text>
        <Paper p="xl" w="100%" shadow="xl" c="var(--mapire-text)">
          {children}
        </Paper>
      </Stack>
    </Center>
  );
}
