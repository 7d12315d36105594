import { type Coordinates, offsetCoordinates } from '@/models/maps/coordinates';
import { getRemainingCoordinates } from '@/models/navigation/routing/route';

import { DEMO_LANDMARKS, DEMO_START_POSITION } from '../../demo-region/locations';
import { PanelButton, PanelSection, type SectionProps } from '../controls';

const POSITIONS: Record<string, Coordinates> = { start: DEMO_START_POSITION, ...DEMO_LANDMARKS };

export function OperationSection({ app }: SectionProps) {
  const { locationProvider, audioRecorder } = app.fakes;
  const getScene = () => app.services.operations.activeStore.getState().operation?.address;

  /** Returns the rest of the current route, or else the straight line to the scene. */
  function getPathToScene(): Coordinates[] {
    const { guidance } = app.services.navigation.guidanceStore.getState();
    const scene = getScene();
    if (guidance !== null) {
      return getRemainingCoordinates(guidance.route, guidance.progress.offsetMeters);
    }
    return scene ? [locationProvider.getPosition(), scene] : [];
  }

  function stopNearScene(): void {
    const scene = getScene();
    locationProvider.startDrive(scene ? [offsetCoordinates(scene, 90, 0)] : []);
  }

  function handlePositionText(text: string): void {
    const [lat, lng] = (text.match(/-?\d+(\.\d+)?/g) ?? []).map(Number);
    if (Math.abs(lat) <= 90 && Math.abs(lng) <= 180) {
      locationProvider.startDrive([{ lat, lng }]);
    }
  }

  return (
    <PanelSection title="Position and drive">
      <label>
        Move to
        <select onChange={(event) => locationProvider.startDrive([POSITIONS[event.target.value]])}>
          {Object.keys(POSITIONS).map((name) => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
      <label>
        Latitude, longitude
        <input
          placeholder="53.5764, 9.9515 ⏎"
          onKeyDown={(event) => event.key === 'Enter' && handlePositionText(event.currentTarget.value)}
        />
      </label>
      <label>
        GPS signal
        <input
          type="checkbox"
          defaultChecked
          onChange={(event) => locationProvider.setHasSignal(event.target.checked)}
        />
      </label>
      <PanelButton app={app} label="Drive to the scene" action={() => locationProvider.startDrive(getPathToScene())} />
      <PanelButton app={app} label="Drive there at once" action={() => locationProvider.drive(getPathToScene())} />
      <PanelButton app={app} label="Stop" action={() => locationProvider.startDrive([])} />
      <PanelButton app={app} label="Stop 90 m from the scene" action={stopNearScene} />
      <PanelButton app={app} label="Interrupt the recording" action={audioRecorder.interruptRecording} />
    </PanelSection>
  );
}
