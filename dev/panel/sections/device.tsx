import { fromBerlinTime, HOUR_MS } from '@/lib/berlin-time';

import { loadDemoData } from '../../demo-data';
import { ConditionSelect, PanelButton, PanelSection, type SectionProps } from '../controls';

const PERMISSION_OPTIONS = ['granted', 'denied', 'undetermined'] as const;

export function DeviceSection({ app }: SectionProps) {
  const { clock, appLifecycle, keyStore } = app.fakes;

  function handleTimeChange(localTimestamp: string): void {
    const [date, time] = localTimestamp.split('T');
    clock.setTime(time ? fromBerlinTime(date, time) : Date.now());
    app.services.dataChanges.emit();
  }

  function simulateAbsence(): void {
    appLifecycle.setInForeground(false);
    clock.advanceTime(HOUR_MS);
    appLifecycle.setInForeground(true);
  }

  return (
    <PanelSection title="Phone">
      <ConditionSelect app={app} label="Network" name="network" options={['online', 'offline', 'hanging']} />
      <ConditionSelect app={app} label="Location" name="locationPermission" options={PERMISSION_OPTIONS} />
      <ConditionSelect app={app} label="Microphone" name="microphonePermission" options={PERMISSION_OPTIONS} />
      <ConditionSelect app={app} label="Camera" name="cameraPermission" options={PERMISSION_OPTIONS} />
      <ConditionSelect app={app} label="Notifications" name="notificationPermission" options={PERMISSION_OPTIONS} />
      <ConditionSelect app={app} label="Storage full" name="isStorageFull" options={[false, true]} />
      <ConditionSelect app={app} label="Database" name="database" options={['working', 'failing']} />
      <ConditionSelect
        app={app}
        label="Unlock"
        name="deviceAuthentication"
        options={['unavailable', 'succeeds', 'fails']}
      />
      <ConditionSelect
        app={app}
        label="Store"
        name="billing"
        options={['unavailable', 'grants', 'refuses', 'pending']}
      />
      <label>
        Clock (Berlin)
        <input type="datetime-local" onChange={(event) => handleTimeChange(event.target.value)} />
      </label>
      <PanelButton app={app} label="Load demo data" action={() => loadDemoData(app)} />
      <PanelButton app={app} label="Leave the app for an hour" action={simulateAbsence} />
      <PanelButton
        app={app}
        label="Lose the database key"
        action={() => keyStore.deleteKey().then(appLifecycle.restartApp)}
      />
    </PanelSection>
  );
}
