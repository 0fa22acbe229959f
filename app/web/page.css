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

/* Fields draw their own focus border. */
input,
textarea {
  outline: none;
}

/* Grows the composer with its text, as a multiline field does on a phone. */
textarea {
  field-sizing: content;
}
