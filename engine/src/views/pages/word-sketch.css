.sketch {
  position: absolute;
  inset: 0;
  z-index: 1;
  overflow: hidden;
  background: var(--background);
}

/* Each sheet is set at its size in print, and scaled down as a whole. */
.sketch .paper {
  --pt: 1pt;
  position: absolute;
  max-width: none;
  min-height: 0;
  overflow: hidden;
  border: solid white;
  padding: 0;
  outline: 1px solid var(--line);
  transform-origin: 0 0;
}

/* What the reading view shrinks to fit a phone has its real size here. */
.sketch .word p {
  --inset: var(--start, 0px);
  --hang: var(--first, 0px);
}

.sketch .word :is(p, .run) {
  font-size: calc(var(--size) * var(--shrink, 1));
}

.sketch .picture {
  width: var(--width);
  max-width: 100%;
}

.sketch :is(.chip, .comment, .item.break) {
  display: none;
}
