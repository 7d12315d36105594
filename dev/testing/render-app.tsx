import { renderRouter } from 'expo-router/testing-library';
import { TextInput } from 'react-native';

import type { DateTimePicker } from '@/api/date-time-picker';
import { AppProviders } from '@/components/app/app-providers';

import type { FakeApp } from '../fake-app';
import { createTestMapViews } from '../fakes/maps/test-views';

const dateTimePicker: DateTimePicker = {
  isInline: true,
  Picker: ({ label, value, onChange }) => <TextInput aria-label={label} value={value} onChangeText={onChange} />,
};

/** Renders the real routes over `app`, and switches Jest to fake timers. */
export function renderApp({ fakes, services }: FakeApp, initialUrl = '/'): ReturnType<typeof renderRouter> {
  const dependencies = { ...fakes, ...createTestMapViews(fakes), dateTimePicker };
  return renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => (
      <AppProviders dependencies={dependencies} services={services}>
        {children}
      </AppProviders>
    ),
  });
}
