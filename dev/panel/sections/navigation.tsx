import { useStore } from 'zustand';

import { PanelSection, type SectionProps } from '../controls';

function LiveDisplayPreview({ app }: SectionProps) {
  const content = useStore(app.fakes.liveDisplay.store, (state) => state.content);
  const style = {
    display: 'block',
    width: '100%',
    padding: 12,
    borderRadius: 16,
    background: '#0F172B',
    color: 'white',
  };
  return (
    <output aria-label="Lock screen and watch" style={style}>
      {content === null ? (
        'Lock screen and watch: nothing shown'
      ) : (
        <>
          <strong style={{ display: 'block', fontSize: 17 }}>{content.title}</strong>
          <span style={{ display: 'block' }}>{content.subtitle}</span>
          <small style={{ display: 'block', color: '#A8B0BD' }}>{content.footer}</small>
        </>
      )}
    </output>
  );
}

export function NavigationSection({ app }: SectionProps) {
  const { speech, wakeLock } = app.fakes;
  const lastPrompt = useStore(speech.store, (state) => state.spokenTexts.at(-1));
  const isAwake = useStore(wakeLock.store, (state) => state.isAwake);

  return (
    <PanelSection title="Navigation">
      <LiveDisplayPreview app={app} />
      <p>Last voice prompt: {lastPrompt ?? 'none'}</p>
      <p>Screen kept awake: {isAwake ? 'yes' : 'no'}</p>
    </PanelSection>
  );
}
