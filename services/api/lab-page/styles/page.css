* {
  box-sizing: border-box;
  margin: 0;
  -webkit-tap-highlight-color: transparent;
}

[hidden] {
  display: none !important;
}

body {
  background: var(--surface);
  color: var(--text);
  font:
    500 var(--body-size) / 1.5 Manrope,
    sans-serif;
  overflow-wrap: anywhere;
}

main {
  display: flex;
  flex-direction: column;
  gap: 12px;
  max-width: 720px;
  margin: auto;
  padding: 16px 16px 24px;
}

h1,
h2 {
  font:
    700 var(--heading-size) / 1.33 'Space Grotesk',
    sans-serif;
  letter-spacing: -0.2px;
}

h3,
strong {
  font-size: var(--subheading-size);
}

button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font:
    700 var(--label-size) / 1.4 Manrope,
    sans-serif;
  cursor: pointer;
  touch-action: manipulation;
}

button:active,
summary:active {
  opacity: 0.7;
}

.button {
  flex: none;
  padding: 0 20px;
  border-radius: 999px;
  background: var(--primary);
  color: var(--on-primary);
}

.button.secondary {
  background: var(--primary-soft);
  color: var(--primary);
}

.button.destructive {
  background: var(--danger-soft);
  color: var(--danger);
}

.button:disabled {
  background: var(--surface-muted);
  color: var(--text-secondary);
}

.icon {
  flex: none;
  width: 18px;
  height: 18px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.caption {
  color: var(--text-secondary);
  font-size: var(--caption-size);
  line-height: 1.35;
}

.panel {
  padding: 12px 16px;
  border-radius: 22px;
  background: var(--background);
}

.notice {
  background: var(--primary-soft);
  font-size: var(--label-size);
}

summary {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  list-style: none;
  cursor: pointer;
}

summary::-webkit-details-marker {
  display: none;
}

.summary-text {
  display: grid;
  flex: 1;
}

[open] > summary .chevron {
  transform: rotate(180deg);
}

.tile {
  display: grid;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 14px;
  background: var(--primary-soft);
  color: var(--primary);
}

.prose > *,
.prose li + li {
  margin-top: 8px;
}

.prose > h2 {
  margin-top: 20px;
}

.prose ul,
.prose ol {
  padding-left: 1.4em;
}

.prose strong {
  font-size: inherit;
}

.task {
  color: var(--text-secondary);
}

.task > :first-child {
  margin-top: 4px;
}

.hints {
  display: contents;
  list-style: none;
}

.hints strong {
  display: block;
  color: var(--primary);
  font-size: var(--label-size);
}

.load-failure {
  padding: 32px;
  text-align: center;
}

dialog {
  width: min(100% - 32px, 360px);
  margin: auto;
  padding: 20px;
  border: 0;
  border-radius: 22px;
  background: var(--surface);
  color: inherit;
}

dialog::backdrop {
  background: var(--scrim);
}

dialog form {
  display: grid;
  gap: 12px;
}
