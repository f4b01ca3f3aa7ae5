@import './.fonts/faces.css';

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: var(--page, black);
}

#root {
  display: flex;
  height: 100%;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 1px;
}

/* A field shows its focus on the box around it. */
input:focus-visible,
textarea:focus-visible {
  outline: none;
}

input:autofill {
  background-clip: text;
  -webkit-text-fill-color: var(--text);
}
