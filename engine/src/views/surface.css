html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: var(--background);
  color: var(--text);
  font-family: system-ui, sans-serif;
  -webkit-text-size-adjust: none;
  text-size-adjust: none;
  -webkit-tap-highlight-color: transparent;
}

.surface {
  position: fixed;
  inset: 0;
}

::highlight(match) {
  background-color: rgb(255 214 0 / 45%);
}

::highlight(current-match) {
  background-color: rgb(255 128 0 / 55%);
}
