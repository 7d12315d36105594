@import 'tailwindcss/theme.css' layer(theme);
@import 'tailwindcss/preflight.css' layer(base);
@import 'tailwindcss/utilities.css' source(none);
@import 'nativewind/theme';

@source './src/app';
@source './src/components';
@config './tailwind.config.ts';
