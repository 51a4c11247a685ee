import { Box, Center, Image, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import logoUrl from '../../assets/logo.svg';
import classes from './AuthLayout.module.css';

export function AuthLayout({ children }) {
  const { t } = useTranslation();
  return (
    <div className={classes.layout}>
      <header className={classes.brand}>
        <Image src={logoUrl} alt="" w={112} />
        <Text fz={56} fw={800} lh={1.2}>
          {t('common.appName')}
        </Text>
        <Text fz={22} c="var(--mapire-brand-textOnBrand)">
          {t('auth.tagline')}
        </Text>
      </header>
      <Center component="main" p="lg">
        <Box w="100%" maw={400}>
          {children}
        </Box>
      </Center>
    </div>
  );
}
