/* React Native's defaults, for the browser's own elements. Being in a layer, they give way to any style. */
@layer plain {
  #root {
    white-space: pre-wrap;
    overflow-wrap: break-word;
  }

  .box {
    position: relative;
    z-index: 0;
    display: flex;
    flex-direction: column;
    flex-shrink: 0;
    align-content: flex-start;
    align-items: stretch;
    min-height: 0;
    padding: 0;
  }

  .box,
  .text,
  .stroke {
    box-sizing: border-box;
    min-width: 0;
    margin: 0;
    border: 0 solid;
  }

  .text {
    font-weight: inherit;
  }

  .dims,
  .shrinks {
    background: none;
    text-align: start;
    white-space: inherit;
    touch-action: manipulation;
  }

  button:enabled {
    cursor: pointer;
  }

  /* Each positioned element is a layer to paint and hit-test, and little in a row's buttons overlaps. */
  .dims .box {
    position: static;
    z-index: auto;
  }

  .dims[data-pressed],
  .dims:focus-visible:active {
    opacity: 0.6;
  }

  .shrinks[data-pressed],
  .shrinks:focus-visible:active {
    transform: scale(0.96);
  }

  @media (prefers-reduced-motion: no-preference) {
    .shrinks {
      transition: transform 160ms ease-out;
    }
  }
}
