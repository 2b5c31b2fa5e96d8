.pages-scroller {
  position: absolute;
  inset: 0;
  overflow: auto;
  overflow-anchor: none;
  touch-action: pan-x pan-y;
}

.pages-column {
  position: relative;
  transform-origin: 0 0;
}

.page {
  position: absolute;
  overflow: hidden;
  background: white;
  outline: 0.5px solid var(--line);
}

.page > canvas {
  position: absolute;
}

.page-failure {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  padding: 24px;
  color: #5a616d;
  text-align: center;
}

/* Its children are placed in points. */
.page-layers {
  position: absolute;
  transform-origin: 0 0;
}

.page-text span,
.page-text br {
  position: absolute;
  top: 0;
  left: 0;
  color: transparent;
  font: 100px / 1 sans-serif;
  white-space: pre;
  transform-origin: 0 0;
}

.page-text br {
  font-size: 0;
}

.page-text ::selection {
  background: rgb(0 110 255 / 28%);
  color: transparent;
}

.page-link {
  position: absolute;
  cursor: pointer;
}

.page-link:active {
  background: rgb(0 0 0 / 15%);
}
