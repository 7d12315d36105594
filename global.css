@import 'tailwindcss/theme.css' layer(theme);
@import 'tailwindcss/preflight.css' layer(base);
@import 'tailwindcss/utilities.css' source(none);
@import 'nativewind/theme';

@source './src/app';
@source './src/components';
@config './tailwind.config.ts';

/* In pixels, because react-native-css converts a rem to 14 on a phone, and Metro's `inlineRem` does not reach it. */
@theme {
  --spacing: 4px;

  --text-xs: 12px;
  --text-sm: 14px;
  --text-base: 16px;
  --text-lg: 18px;
  --text-xl: 20px;
  --text-2xl: 24px;
  --text-3xl: 30px;

  --radius: 4px;
  --radius-sm: 4px;
  --radius-md: 6px;
  --radius-lg: 8px;
  --radius-xl: 12px;
  --radius-2xl: 16px;
  --radius-3xl: 24px;

  --container-sm: 384px;
  --container-md: 448px;
  --container-lg: 512px;
}
