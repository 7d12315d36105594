import '../global.css';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { Dependencies } from '@/api/dependencies';
import { AppProviders } from '@/components/app/app-providers';
import { RouterRoot } from '@/router-root';
import { createServices, type Services } from '@/services/create-services';

export function registerApp(dependencies: Dependencies): Services {
  const services = createServices(dependencies);
  void preventAutoHideAsync();
  void services.startup.start();

  registerRootComponent(function App() {
    return (
      <AppProviders dependencies={dependencies} services={services}>
        <RouterRoot />
      </AppProviders>
    );
  });
  return services;
}
