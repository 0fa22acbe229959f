html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  overscroll-behavior: none;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

* {
  scrollbar-width: thin;
  scrollbar-color: #8e8e9366 transparent;
}

/* An icon keeps its size in a crowded row, as every view does on a phone. */
svg {
  flex: none;
}

/* Inside the edge, where a card's clipping cannot cut it. */
:focus-visible {
  outline-offset: -2px;
}

/* Fields draw their own focus border. */
input,
textarea {
  outline: none;
}

/* Grows the composer with its text, as a multiline field does on a phone. */
textarea {
  field-sizing: content;
}

/* A sideways swipe in a thread is a reply, so the browser must not take it for a pan. */
[data-testid='thread'] * {
  touch-action: pan-y pinch-zoom;
}
