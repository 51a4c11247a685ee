import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconTile } from '../../../components/IconTile';
import { Touchable } from '../../../components/Touchable';
import { AREA_TILES } from '../../../constants/areaTiles';
import { SPACING } from '../../../constants/theme';

const SERVICES = [
  { routeName: 'Reports', ...AREA_TILES.reports },
  { routeName: 'Market', icon: 'storefront', tone: 'primary' },
  { routeName: 'Courses', icon: 'school', tone: 'success' },
  { routeName: 'MediaFeed', icon: 'play-circle', tone: 'pink' },
  { routeName: 'Chat', ...AREA_TILES.chat },
];

const MAX_TILE_SIZE = 60;

export function ServiceTiles() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rowWidth = useWindowDimensions().width - 2 * SPACING.lg;
  const tileSize = Math.min(MAX_TILE_SIZE, rowWidth / SERVICES.length - SPACING.sm);

  return (
    <View style={styles.tiles}>
      {SERVICES.map(({ routeName, icon, tone }) => (
        <Touchable
          key={routeName}
          aria-label={t(`home.services.${routeName}`)}
          onPress={() => navigation.navigate(routeName)}
          style={styles.tile}
        >
          <IconTile icon={icon} tone={tone} size={tileSize} />
          <AppText variant="caption" weight="semibold" maxFontSizeMultiplier={1.1}>
            {t(`home.services.${routeName}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', justifyContent: 'space-between' },
  tile: { alignItems: 'center', gap: SPACING.xs },
});
