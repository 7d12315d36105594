import { useStore } from 'zustand';

import { type MapToken, TILE_STATUS_BY_TOKEN } from '../../fakes/maps';
import { PanelSection, type SectionProps } from '../controls';

export function MapSection({ app }: SectionProps) {
  const { mapConditions } = app.fakes;
  const token = useStore(mapConditions, (state) => state.token);
  return (
    <PanelSection title="Map">
      <label>
        Mapbox token
        <select value={token} onChange={(event) => mapConditions.setState({ token: event.target.value as MapToken })}>
          {Object.keys(TILE_STATUS_BY_TOKEN).map((option) => (
            <option key={option}>{option}</option>
          ))}
        </select>
      </label>
    </PanelSection>
  );
}
