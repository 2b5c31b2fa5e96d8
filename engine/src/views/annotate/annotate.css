.annotate {
  -webkit-user-select: none;
  user-select: none;
  -webkit-touch-callout: none;
}

.annotate-overlay,
.annotate-overlay svg {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

/* A touch must not start on an element that is redrawn, or its later events would be lost. */
.annotate-overlay svg {
  pointer-events: none;
}

.annotate.is-drawing .annotate-overlay,
.annotate-selection {
  touch-action: none;
}

.annotate-highlights {
  mix-blend-mode: multiply;
}

.annotate-drawing path {
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.annotate-drawing text {
  white-space: pre;
  text-rendering: geometricPrecision;
}

/* Paper is white in both themes, so these keep the light theme's accent. */
.annotate-field {
  fill: rgb(11 102 112 / 10%);
}

.annotate-field.is-focused {
  stroke: #0b6670;
  stroke-width: 2px;
  vector-effect: non-scaling-stroke;
}

.annotate-selection {
  position: absolute;
  outline: 1.5px solid #0b6670;
  outline-offset: 3px;
}

.annotate-selection::before {
  content: '';
  position: absolute;
  inset: -16px;
}

/* It reaches outwards from the corner, so that a small mark can still be taken by its middle. */
.annotate-handle {
  position: absolute;
  top: calc(100% - 3px);
  left: calc(100% - 3px);
  width: 44px;
  height: 44px;
}

.annotate-handle::before {
  content: '';
  position: absolute;
  width: 12px;
  height: 12px;
  border: 2px solid white;
  border-radius: 50%;
  background: #0b6670;
}
