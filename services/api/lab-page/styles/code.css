code,
pre {
  font: 400 var(--label-size) / 1.54 var(--code-font);
}

:not(pre) > code {
  color: var(--text);
}

pre {
  white-space: pre-wrap;
}

.prose pre {
  margin: 12px -8px;
  padding: 12px;
  overflow-x: auto;
  border-radius: 14px;
  background: var(--code-background);
  color: var(--code-text);
  font-size: var(--caption-size);
  white-space: pre;
}

.prose pre code {
  font: inherit;
}

.token-keyword {
  color: var(--code-keyword);
}

.token-literal {
  color: var(--code-literal);
}

.token-comment {
  color: var(--code-comment);
}

.editor {
  margin: 0 -8px;
  border-radius: 22px;
  background: var(--code-background);
  color: var(--code-text);
}

/* 12px fits 42 characters on a 360-pixel phone. */
.editor .cm-editor {
  font-size: var(--caption-size);
}

@media (min-width: 390px) {
  .editor .cm-editor {
    font-size: var(--label-size);
  }
}

.editor header {
  display: flex;
  flex-wrap: wrap;
  justify-content: flex-end;
  align-items: center;
  padding: 0 8px 0 16px;
}

.editor header .caption {
  flex: auto;
  padding-block: 8px;
  color: var(--code-comment);
}

.editor header button {
  gap: 4px;
  padding: 0 8px;
  color: var(--code-keyword);
  font-size: var(--caption-size);
}

.editor header .icon {
  width: 15px;
  height: 15px;
}

/* Sticky, so that the keys stay just above the keyboard in a long file. */
.symbol-keys {
  position: sticky;
  bottom: 0;
  display: flex;
  gap: 4px;
  overflow-x: auto;
  border: solid var(--code-background);
  border-width: 8px 8px 12px;
  border-radius: 0 0 22px 22px;
  background: var(--code-background);
  scrollbar-width: none;
}

.symbol-keys button {
  flex: none;
  min-width: 44px;
  padding: 0 6px;
  border-radius: 8px;
  background: var(--hero-raised);
  color: var(--on-hero);
  font: 400 var(--body-size) var(--code-font);
}
