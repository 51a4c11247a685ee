import { AppShell, Burger, Group, Image, Stack, Text, UnstyledButton } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { formatContact, ROLE_LABELS } from '@mapire/domain/accounts';
import { Suspense, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { IoLogOutOutline } from 'react-icons/io5';
import { NavLink, Outlet } from 'react-router';
import { endAuthSession } from '../api/accounts.js';
import logoUrl from '../assets/logo.svg';
import { SkeletonRows } from '../components/QueryContent.jsx';
import { useDependencies } from '../hooks/useDependencies.js';
import classes from './Shell.module.css';

function Brand(groupProps) {
  const { t } = useTranslation();
  return (
    <Group gap="xs" {...groupProps}>
      <Image src={logoUrl} alt="" w={34} />
      <Text fz={22} fw={800} c="white">
        {t('common.appName')}
      </Text>
    </Group>
  );
}

/** The links of `routes`, in one group per role. */
function MenuLinks({ routes, onNavigate }) {
  const { t } = useTranslation();
  const routesByRole = Object.groupBy(routes, ({ role }) => role);
  const linksRef = useRef(null);

  // An admin's menu overflows a laptop's screen, so a reload could leave its current link hidden.
  useEffect(() => {
    linksRef.current.querySelector('[aria-current]')?.scrollIntoView({ block: 'nearest' });
  }, []);

  return (
    <div ref={linksRef} className={classes.links}>
      {Object.entries(routesByRole).map(([role, roleRoutes]) => (
        <Stack key={role} gap={0} className={classes.group}>
          {roleRoutes.map(({ path, titleKey, icon: Icon }) => (
            <NavLink key={path} to={path} onClick={onNavigate} className={classes.link}>
              <Icon aria-hidden size={20} />
              {t(titleKey)}
            </NavLink>
          ))}
        </Stack>
      ))}
    </div>
  );
}

export function Shell({ account, routes }) {
  const { t } = useTranslation();
  const { backend } = useDependencies();
  const [isMenuOpen, menu] = useDisclosure();

  return (
    <AppShell
      withBorder={false}
      header={{ height: { base: 56, sm: 0 } }}
      navbar={{ width: 216, breakpoint: 'sm', collapsed: { mobile: !isMenuOpen } }}
    >
      <AppShell.Header hiddenFrom="sm" className={classes.chrome}>
        <Group h="100%">
          <Burger
            color="white"
            opened={isMenuOpen}
            onClick={menu.toggle}
            aria-label={t('common.menu')}
          />
          <Brand />
        </Group>
      </AppShell.Header>
      <AppShell.Navbar className={classes.chrome}>
        <Brand p="xs" mb="sm" visibleFrom="sm" />
        <MenuLinks routes={routes} onNavigate={menu.close} />
        <Stack gap={0} p="sm">
          <Text size="xs" fw={600} c="white" truncate>
            {formatContact(account.email ?? account.phone)}
          </Text>
          <Text size="xs">{account.roles.map((role) => ROLE_LABELS[role]).join(', ')}</Text>
        </Stack>
        <UnstyledButton onClick={() => endAuthSession(backend)} className={classes.link}>
          <IoLogOutOutline aria-hidden size={20} />
          {t('common.signOut')}
        </UnstyledButton>
      </AppShell.Navbar>
      <AppShell.Main>
        <Suspense fallback={<SkeletonRows />}>
          <Outlet />
        </Suspense>
      </AppShell.Main>
    </AppShell>
  );
}
