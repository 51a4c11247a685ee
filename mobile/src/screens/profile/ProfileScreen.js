import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen, ScrollContent } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { APP_VERSION } from '../../constants/appVersion';
import { AccountRows } from './components/AccountRows';
import { DeleteAccountRow } from './components/DeleteAccountRow';
import { PreferencesSection } from './components/PreferencesSection';
import { PrivacySection } from './components/PrivacySection';
import { ProfileCard } from './components/ProfileCard';
import { RefusedWrites } from './components/RefusedWrites';
import { SignOutEverywhereRow } from './components/SignOutEverywhereRow';
import { SignOutRow } from './components/SignOutRow';

export function ProfileScreen({ navigation }) {
  const { t } = useTranslation();

  return (
    <Screen header={<TabHeader title={t('profile.title')} />}>
      <ScrollContent>
        <ProfileCard />
        <RefusedWrites kind="userSettings" />
        <RefusedWrites kind="feedback" />
        <AccountRows />
        <PreferencesSection />
        <PrivacySection />
        <Section title={t('profile.sections.help')}>
          <RowGroup>
            <ListRow
              icon="help-buoy"
              tone="info"
              title={t('profile.reportHelp')}
              onPress={() => navigation.navigate('Help')}
            />
            <ListRow
              icon="bulb"
              tone="warning"
              title={t('profile.feedback.title')}
              subtitle={t('profile.feedback.rowHint')}
              onPress={() => navigation.navigate('Feedback')}
            />
          </RowGroup>
        </Section>
        <Section title={t('profile.sections.session')}>
          <RowGroup>
            <SignOutRow />
            <SignOutEverywhereRow />
            <DeleteAccountRow />
          </RowGroup>
        </Section>
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('profile.version', { version: APP_VERSION })}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
