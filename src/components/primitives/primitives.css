/* React Native's defaults. `:where` has no specificity, so every style prop overrides them. */

/* Unlike a View, these are not positioned, so the browser needs no paint layer for them. */
:where(.box, .text) {
  box-sizing: border-box;
  border: 0 solid;
}

:where(.box) {
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-content: flex-start;
  align-items: stretch;
  min-width: 0;
  min-height: 0;
}

:where(button.box) {
  margin: 0;
  padding: 0;
  background: none;
  text-align: inherit;
  touch-action: manipulation;
  -webkit-user-select: none;
  user-select: none;
}

:where(button.box:enabled) {
  cursor: pointer;
}

/* A shadow only repaints. Opacity or a filter would add a paint layer and lay the page out again. */
@media (hover: hover) {
  button.box:enabled:hover,
  button.box:enabled:hover > .box:only-child {
    box-shadow: inset 0 0 0 100vmax color-mix(in srgb, var(--state-layer) 10%, transparent);
  }
}

button.box:enabled:active,
button.box:enabled:active > .box:only-child {
  box-shadow: inset 0 0 0 100vmax color-mix(in srgb, var(--state-layer) 30%, transparent);
}

:where(.text) {
  /* In a row, a long word would otherwise widen the text beyond its parent. */
  max-width: 100%;
  text-align: start;
  white-space: pre-wrap;
  overflow-wrap: break-word;
}

:where(.text > .text) {
  white-space: inherit;
}

:where(.single-line) {
  overflow: clip;
  min-width: 0;
  text-overflow: ellipsis;
  white-space: nowrap;
}

:where(.clamped) {
  display: -webkit-box;
  -webkit-box-orient: vertical;
  overflow: clip;
}

/* A change in one row of a table then repaints only that row. */
:where(.box[role='row']) {
  contain: layout style;
}
