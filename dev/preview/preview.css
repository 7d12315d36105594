html {
  color-scheme: light dark;
  hyphens: auto;
}

#root input,
#root textarea {
  outline: none;
}

#root .date-time-picker {
  padding: 12px;
  border: 1px solid var(--line-strong);
  border-radius: 12px;
  color: var(--foreground);
  font: 18px Inter;
}

#panel {
  display: none;
}

/* The page itself takes the size of a phone, so that the app measures a phone. The panel hangs beside it. */
@media (min-width: 900px) {
  html:root {
    width: 390px;
    height: min(844px, 100vh - 32px);
    margin: 16px 0 0 calc(50vw - 390px);
    background: light-dark(#cbd0da, #030712);
  }

  html body {
    position: relative;
    overflow: visible;
  }

  #root {
    position: relative;
    overflow: hidden;
    border-radius: 24px;
  }

  #panel {
    display: block;
    position: absolute;
    top: 0;
    left: calc(100% + 24px);
    width: 360px;
    max-height: 100%;
    overflow-y: auto;
    color: var(--foreground);
    font: 13px Inter;
  }
}

#panel fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin-bottom: 10px;
  padding: 12px;
  border-radius: 12px;
  background: var(--card);
}

#panel legend {
  float: left;
  width: 100%;
  font-weight: 700;
}

#panel :is(label, p, pre) {
  width: 100%;
  white-space: pre-wrap;
}

#panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

#panel :is(button, select, input) {
  max-width: 220px;
  padding: 4px 8px;
  border-radius: 6px;
  background: var(--inset);
  cursor: pointer;
}

#panel button:disabled {
  opacity: 0.4;
}
