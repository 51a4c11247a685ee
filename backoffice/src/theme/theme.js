import { createTheme, defaultVariantColorsResolver } from '@mantine/core';
import { BRAND_COLORS, PALETTES } from '@mapire/domain/theme';
import { i18n } from '../locales/i18n.js';
import notificationClasses from './Notification.module.css';

const palette = PALETTES.light;

const BRAND_SHADES = [
  '#EEF2FF',
  '#E0E7FF',
  '#C7D2FE',
  '#A5B4FC',
  '#818CF8',
  '#6366F1',
  '#4F46E5',
  '#4338CA',
  '#3730A3',
  '#312E81',
];

const DIALOG_TITLE_STYLE = {
  fontSize: 'var(--mantine-h2-font-size)',
  fontWeight: 'var(--mantine-h2-font-weight)',
  lineHeight: 'var(--mantine-h2-line-height)',
  overflowWrap: 'anywhere',
};

const DATE_PICKER_PROPS = {
  ariaLabels: {
    previousMonth: i18n.t('common.previousMonth'),
    nextMonth: i18n.t('common.nextMonth'),
  },
  popoverProps: { shadow: 'md' },
};

/** Lets a component's `color` be a Mapire tone, such as "warning". */
function resolveVariantColors(input) {
  const tint = palette[`${input.color}Tint`];
  if (!tint) return defaultVariantColorsResolver(input);
  if (input.variant !== 'light')
    return defaultVariantColorsResolver({ ...input, color: palette[input.color] });
  return { background: tint, hover: tint, color: palette[input.color], border: 'none' };
}

export const theme = createTheme({
  fontFamily: 'Figtree, sans-serif',
  black: palette.text,
  colors: { brand: BRAND_SHADES },
  primaryColor: 'brand',
  variantColorResolver: resolveVariantColors,
  defaultRadius: 'md',
  radius: { md: '0.75rem', lg: '1rem' },
  fontSizes: { xs: '0.8125rem', sm: '0.9375rem' },
  headings: {
    sizes: {
      h1: { fontSize: '1.625rem', fontWeight: '800' },
      h2: { fontSize: '1.125rem', fontWeight: '700' },
      h3: { fontSize: '1rem', fontWeight: '700' },
    },
  },
  respectReducedMotion: true,
  components: {
    Badge: { defaultProps: { variant: 'light', tt: 'none', fz: 12, h: 24, lts: 0 } },
    DatePickerInput: { defaultProps: DATE_PICKER_PROPS },
    DateTimePicker: { defaultProps: DATE_PICKER_PROPS },
    Drawer: {
      defaultProps: {
        position: 'right',
        closeButtonProps: { 'aria-label': i18n.t('common.close'), size: 'lg' },
        overlayProps: { backgroundOpacity: 0.25 },
      },
      styles: {
        header: { paddingInline: '24px 16px', borderBottom: '1px solid var(--mapire-border)' },
        title: DIALOG_TITLE_STYLE,
      },
    },
    Modal: {
      defaultProps: {
        centered: true,
        radius: 'lg',
        padding: 'lg',
        closeButtonProps: { 'aria-label': i18n.t('common.close') },
      },
      styles: { title: DIALOG_TITLE_STYLE },
    },
    Notification: {
      defaultProps: {
        color: BRAND_COLORS.dark,
        closeButtonProps: { 'aria-label': i18n.t('common.hideNotification') },
      },
      classNames: notificationClasses,
    },
    Paper: { defaultProps: { radius: 'lg' } },
    Textarea: { defaultProps: { maxRows: 8 } },
  },
});

/** Exposes each palette token as `--mapire-<token>` and each brand colour as `--mapire-brand-<name>`. */
export function resolveCssVariables() {
  const mapToVariables = (prefix, colors) =>
    Object.entries(colors).map(([name, color]) => [`${prefix}${name}`, color]);
  return {
    variables: Object.fromEntries([
      ...mapToVariables('--mapire-', palette),
      ...mapToVariables('--mapire-brand-', BRAND_COLORS),
    ]),
    light: {
      '--mantine-color-dimmed': palette.textSecondary,
      '--mantine-color-placeholder': palette.textSecondary,
      '--mantine-color-error': palette.error,
    },
    dark: {},
  };
}
