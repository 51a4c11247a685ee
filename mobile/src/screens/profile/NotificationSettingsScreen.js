import { NOTIFICATION_GROUPS } from '@mapire/domain/settings';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { RowGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconText } from '../../components/IconText';
import { QueryContent } from '../../components/QueryContent';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonRowGroup } from '../../components/Skeleton';
import { SwitchRow } from '../../components/SwitchRow';
import { AREA_TILES } from '../../constants/areaTiles';
import { useIsProviderAvailable } from '../../hooks/useCapabilities';
import { usePushPermission } from '../../hooks/usePushPermission';
import { QuietHoursSection } from './components/QuietHoursSection';
import { RefusedWrites } from './components/RefusedWrites';
import { useUserSettings } from './hooks/useUserSettings';

function PermissionBanner() {
  const { t } = useTranslation();
  const { isGranted, canAskAgain, requestPermission } = usePushPermission();
  if (isGranted !== false) return null;

  const label = t(canAskAgain ? 'profile.notifications.allow' : 'common.openSettings');
  return (
    <Banner
      tone="warning"
      icon="notifications-off-outline"
      message={t('profile.notifications.permissionMissing')}
      actions={[{ label, onPress: requestPermission }]}
    />
  );
}

function GroupSwitches({ settings: { mutedGroups }, onChange }) {
  const { t } = useTranslation();

  function setGroupEnabled(group, isEnabled) {
    const otherGroups = mutedGroups.filter((mutedGroup) => mutedGroup !== group);
    onChange({ mutedGroups: isEnabled ? otherGroups : [...otherGroups, group] });
  }

  return (
    <RowGroup>
      {NOTIFICATION_GROUPS.map((group) => (
        <SwitchRow
          key={group}
          {...AREA_TILES[group]}
          title={t(`profile.notifications.groups.${group}.title`)}
          subtitle={t(`profile.notifications.groups.${group}.hint`)}
          value={!mutedGroups.includes(group)}
          onChange={(isEnabled) => setGroupEnabled(group, isEnabled)}
        />
      ))}
    </RowGroup>
  );
}

function NotificationSettings() {
  const { t } = useTranslation();
  const { changeSettings, ...settingsQuery } = useUserSettings();

  return (
    <ScrollContent onRefresh={settingsQuery.refetch}>
      <QueryContent
        query={settingsQuery}
        skeleton={<SkeletonRowGroup count={NOTIFICATION_GROUPS.length} />}
      >
        {(settings) => (
          <>
            <PermissionBanner />
            <RefusedWrites kind="userSettings" />
            <GroupSwitches settings={settings} onChange={changeSettings} />
            <IconText icon="notifications-outline">{t('profile.notifications.inboxNote')}</IconText>
            <QuietHoursSection settings={settings} onChange={changeSettings} />
          </>
        )}
      </QueryContent>
    </ScrollContent>
  );
}

export function NotificationSettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const isPushAvailable = useIsProviderAvailable('pushGateway');

  return (
    <Screen
      header={<ScreenHeader title={t('profile.notifications.title')} />}
      offlineMessage={t('profile.notifications.offlineMessage')}
    >
      {isPushAvailable ? (
        <NotificationSettings />
      ) : (
        <ScrollContent>
          <EmptyState
            icon="notifications-off-outline"
            title={t('profile.notifications.unavailableTitle')}
            message={t('profile.notifications.unavailableMessage')}
            action={{
              label: t('profile.notifications.openInbox'),
              onPress: () => navigation.navigate('Inbox'),
            }}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
