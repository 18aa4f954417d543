.run-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 12px;
  margin: 4px 0;
  scroll-margin-top: 16px;
}

.check-segments {
  display: flex;
  gap: 4px;
  width: 140px;
  margin-top: 6px;
}

.check-segments span {
  flex: 1;
  height: 6px;
  border-radius: 3px;
  background: var(--status-color, var(--surface-muted));
}

[data-status='passed'] {
  --status-color: var(--success);
}

[data-status='failed'] {
  --status-color: var(--danger);
}

.checks {
  padding-block: 6px;
}

.checks[aria-busy='true'] {
  opacity: 0.5;
}

.check summary {
  gap: 10px;
  padding: 8px 0;
}

.check[data-status='failed'] summary {
  color: var(--danger);
}

.check[data-status='skipped'] summary {
  pointer-events: none;
}

.check .icon {
  width: 17px;
  height: 17px;
  padding: 1px;
  border: 1.5px solid var(--status-color, var(--outline));
  border-radius: 50%;
  background: var(--status-color);
  color: var(--on-primary);
  stroke-width: 2.6;
}

.check-output {
  display: grid;
  gap: 4px;
  margin: -6px 0 8px 27px;
}

.check-output pre,
.console-text {
  max-height: 240px;
  overflow: auto;
  padding: 8px 12px;
  border-radius: 8px;
  background: var(--surface);
  color: var(--text);
  font-size: var(--caption-size);
}

.problem {
  display: grid;
  justify-items: start;
  gap: 6px;
  background: var(--danger-soft);
}

.problem strong {
  color: var(--danger);
}

.problem pre {
  font: inherit;
}

.problem pre.compiler-output {
  font: 400 var(--caption-size) / 1.54 var(--code-font);
}

#console {
  padding-block: 4px;
}

.console-text {
  margin-bottom: 12px;
}
