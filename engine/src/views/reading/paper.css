.scroller {
  position: absolute;
  inset: 0;
  overflow: hidden auto;
  /* WebKit has no scroll anchoring, so the views keep the reader's place themselves. */
  overflow-anchor: none;
  overscroll-behavior: contain;
}

.paper {
  --pt: calc(1.45px * var(--fontScale) * var(--zoom, 1));
  --automatic-ink: black;
  /* White text that lay on a shape or a picture would not be seen on bare paper. */
  --white-ink: #6b6b6b;
  --note-ink: #5a616d;
  --rule: #d5d8df;
  --hidden-text: none;
  position: relative;
  box-sizing: border-box;
  max-width: 820px;
  min-height: 100%;
  margin: 0 auto;
  padding: 16px 16px 72px;
  background: white;
  color: black;
  color-scheme: light;
  line-height: 1.25;
}

.paper.plain {
  background: var(--surface);
  color: var(--text);
  font-size: calc(11.5 * var(--pt));
  line-height: 1.45;
}

.paper p {
  min-height: 1lh;
  margin: 0;
  white-space: pre-wrap;
  overflow-wrap: break-word;
  tab-size: calc(24 * var(--pt));
}

.plain p {
  unicode-bidi: plaintext;
}

/* Indents and gaps are meant for a sheet of paper, so they shrink and have limits. */
.word p {
  --inset: clamp(0px, var(--start, 0px) * 0.7, 30vw);
  --hang: clamp(-1 * var(--inset), var(--first, 0px) * 0.7, 15vw);
  margin-block: min(var(--before, 0px), 64px) min(var(--after, 0px), 64px);
  padding-inline-start: max(0px, -1 * var(--hang));
  margin-inline: calc(var(--inset) + min(0px, var(--hang))) clamp(0px, var(--end, 0px) * 0.5, 8vw);
  text-indent: var(--hang);
}

.word p,
.word .run {
  color: var(--ink, var(--automatic-ink));
  font-size: calc(min(var(--size), 14 * var(--pt) + var(--size) * 0.36) * var(--shrink, 1));
}

.word .run {
  text-decoration-line: var(--underline,) var(--strike,);
  text-decoration-style: var(--line-style, solid);
}

.word [data-contextual] + [data-contextual] {
  margin-top: calc(-1 * min(var(--after, 0px), 64px));
}

.word p[data-label]::before {
  content: attr(data-label);
  display: inline-block;
  box-sizing: border-box;
  min-width: calc(-1 * var(--hang));
  padding-inline-end: 0.35em;
  color: var(--label-ink);
  font-family: var(--label-font);
  font-size: var(--label-size);
  font-weight: var(--label-weight);
  text-indent: 0;
}

.table {
  margin: 4px 0;
  overflow-x: auto;
}

.table table {
  border-collapse: collapse;
}

.table td {
  min-width: 12px;
  padding: 2px 5px;
  vertical-align: top;
}

.insertion .run {
  color: #1b6e3c;
  text-decoration-line: underline;
}

.item[data-label]::before {
  content: attr(data-label);
}

.deletion {
  color: #ba2a20;
  text-decoration: line-through;
}

.note-mark {
  color: #0b6670;
  font-size: 0.7em;
  line-height: 0;
  vertical-align: super;
}

.chip,
.comment,
.break,
.side-text::before,
.text-box::before {
  color: var(--note-ink);
  font:
    calc(12px * var(--fontScale)) / 1.5 system-ui,
    sans-serif;
  text-indent: 0;
  text-transform: none;
}

.chip {
  display: inline-block;
  margin: 1px 2px;
  padding: 2px 8px;
  border-radius: 6px;
  background: #e8eaef;
}

.chip:not(:empty)::before {
  margin-inline-end: 0.5em;
  font-weight: 600;
}

.comment {
  display: inline-block;
  box-sizing: border-box;
  width: 100%;
  margin: 4px 0;
  padding: 4px 8px;
  border-radius: 6px;
  background: #fff4cc;
  text-align: start;
}

.comment::after {
  content: attr(data-text);
  display: block;
  color: black;
  font-size: calc(10 * var(--pt));
  unicode-bidi: plaintext;
}

.break {
  display: block;
  margin: 8px 0;
  border-bottom: 1px dashed var(--rule);
  text-align: center;
  white-space: normal;
}

.item.break {
  display: inline-block;
  width: 100%;
}

.picture {
  position: relative;
  display: inline-block;
  /* At this scale a picture takes about the same share of a phone's width as of the page's. */
  width: calc(var(--width) * 0.6);
  max-width: min(100%, 100vw - 44px);
  overflow: hidden;
  vertical-align: bottom;
}

.picture img {
  position: absolute;
  pointer-events: none;
}

.text-box {
  --start: 0px;
  --end: 0px;
  --first: 0px;
  display: block;
  margin: 6px 0;
  padding: 4px 8px 6px;
  border: 1px solid var(--rule);
  border-radius: 6px;
  text-align: start;
}

.side-text {
  margin-top: 16px;
  padding-top: 6px;
  border-top: 1px solid var(--rule);
}

.side-text::before,
.text-box::before {
  content: attr(data-label);
  display: block;
}

.piece {
  display: flow-root;
}

.piece.blank > * {
  display: none;
}
