import { getFirstName } from '@mapire/domain/accounts';
import { getCaracasFields } from '@mapire/domain/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { HelpButton } from '../../../components/HelpButton';
import { InboxButton } from '../../../components/InboxButton';
import { TabHeader } from '../../../components/ScreenHeader';
import { MAX_FONT_SCALES, SPACING } from '../../../constants/theme';
import { useNow } from '../../../hooks/useNow';
import { useProfile } from '../../../hooks/useProfile';

function getDayPeriod(now) {
  const { hour } = getCaracasFields(now);
  if (hour < 5 || hour >= 19) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function HomeHeader() {
  const { t } = useTranslation();
  const { fullName } = useProfile();
  const dayPeriod = getDayPeriod(useNow());

  return (
    <TabHeader
      actions={
        <>
          <HelpButton />
          <InboxButton />
        </>
      }
    >
      <View style={styles.greeting}>
        <Avatar fullName={fullName} />
        <View style={styles.texts}>
          <AppText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_FONT_SCALES.bar}
          >
            {t(`home.greeting.${dayPeriod}`)}
          </AppText>
          <AppText
            variant="heading"
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALES.bar}
          >
            {getFirstName(fullName)}
          </AppText>
        </View>
      </View>
    </TabHeader>
  );
}

const styles = StyleSheet.create({
  greeting: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
