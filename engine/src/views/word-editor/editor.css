.paper.editable {
  --hidden-text: inline;
  display: flex;
  padding: 0;
}

/* It fills the screen, so that a tap anywhere below the text starts typing. */
.ProseMirror {
  flex: 1;
  min-width: 0;
  padding: 16px 16px 96px;
  outline: none;
  caret-color: #0b6670;
}

.ProseMirror td {
  min-width: 28px;
  border: 1px dotted var(--rule);
}

.ProseMirror .field,
.ProseMirror .control {
  border-radius: 2px;
  background: rgb(90 97 109 / 14%);
}

.ProseMirror .control {
  background: rgb(11 102 112 / 10%);
}

.ProseMirror div.item {
  display: block;
}

.ProseMirror .ProseMirror-selectednode {
  outline: 2px solid #0b6670;
}

.match {
  background: rgb(255 214 0 / 45%);
}

.match.current {
  background: rgb(255 128 0 / 55%);
}

::highlight(selection) {
  background-color: rgb(11 102 112 / 25%);
}
