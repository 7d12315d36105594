import { useState } from 'react';

import { installPack } from '../../demo-data/install-pack';
import { DEMO_PACK_ID, installDemoPack } from '../../demo-data/regions';
import { PanelButton, PanelSection, type SectionProps } from '../controls';

export function RegionSection({ app }: SectionProps) {
  const [status, setStatus] = useState('');

  async function handleFileChange(file: File | undefined): Promise<void> {
    if (file) {
      setStatus(`Installing ${file.name}`);
      try {
        const info = await installPack(app, new Uint8Array(await file.arrayBuffer()));
        setStatus(`Installed ${info.name}`);
      } catch (error) {
        setStatus(String(error));
      }
    }
  }

  return (
    <PanelSection title="Region packs">
      <PanelButton
        app={app}
        label="Remove the demo pack"
        action={() => app.services.regions.deletePack(DEMO_PACK_ID)}
      />
      <PanelButton app={app} label="Install the demo pack" action={() => installDemoPack(app)} />
      <label>
        Load a pack file
        <input type="file" style={{ maxWidth: 110 }} onChange={(event) => handleFileChange(event.target.files?.[0])} />
      </label>
      <output>{status}</output>
    </PanelSection>
  );
}
