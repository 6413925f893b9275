/* React Native's defaults, for the browser's own elements. Any style overrules them. */
:where(#root) {
  white-space: pre-wrap;
  overflow-wrap: break-word;
}

:where(#root) div,
:where(#root) ul,
:where(#root) li,
:where(#root) button {
  position: relative;
  z-index: 0;
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-content: flex-start;
  align-items: stretch;
  box-sizing: border-box;
  min-width: 0;
  min-height: 0;
  margin: 0;
  padding: 0;
  border: 0 solid;
}

:where(#root) span,
:where(#root) h1,
:where(#root) h2,
:where(#root) h3 {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
  font-weight: inherit;
}

:where(#root) button {
  background: none;
  text-align: start;
  white-space: inherit;
  touch-action: manipulation;
}

:where(#root) button:enabled {
  cursor: pointer;
}

/* Each positioned element is a layer to paint and hit-test, and little in a row's buttons overlaps. */
:where(#root [data-press='dim']) div {
  position: static;
  z-index: auto;
}

:where([data-press='dim'][data-pressed]) {
  opacity: 0.6;
}

:where([data-press='shrink'][data-pressed]) {
  transform: scale(0.96);
}

@media (prefers-reduced-motion: no-preference) {
  [data-press='shrink'] {
    transition: transform 160ms ease-out;
  }
}
