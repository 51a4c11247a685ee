import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconTile } from '../../../components/IconTile';
import { Touchable } from '../../../components/Touchable';
import { AREA_TILES } from '../../../constants/areaTiles';
import { MAX_FONT_SCALES, SPACING } from '../../../constants/theme';

const SERVICES = [
  { routeName: 'Reports', ...AREA_TILES.reports },
  { routeName: 'Market', icon: 'storefront', tone: 'primary' },
  { routeName: 'Courses', icon: 'school', tone: 'success' },
  { routeName: 'MediaFeed', icon: 'play-circle', tone: 'pink' },
  { routeName: 'Chat', ...AREA_TILES.chat },
];

const MAX_TILE_SIZE = 60;
const LONGEST_LABEL_WIDTH = 56;

export function ServiceTiles() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const columnWidth = (width - 2 * SPACING.lg) / SERVICES.length;
  const tileSize = Math.min(MAX_TILE_SIZE, columnWidth - SPACING.sm);
  const isWrapped = LONGEST_LABEL_WIDTH * fontScale > columnWidth;

  return (
    <View style={isWrapped ? styles.grid : styles.row}>
      {SERVICES.map(({ routeName, icon, tone }) => (
        <Touchable
          key={routeName}
          aria-label={t(`home.services.${routeName}`)}
          onPress={() => navigation.navigate(routeName)}
          style={[styles.tile, isWrapped && styles.gridTile]}
        >
          <IconTile icon={icon} tone={tone} size={tileSize} />
          <AppText
            variant="caption"
            weight="semibold"
            maxFontSizeMultiplier={MAX_FONT_SCALES.control}
          >
            {t(`home.services.${routeName}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', rowGap: SPACING.md },
  gridTile: { width: '33%' },
  tile: { alignItems: 'center', gap: SPACING.xs },
});
