import { html } from './html.js';

export const PAGE_STYLES = html`<style>
  :root {
    color-scheme: light dark;
    --background: #f0f3f9;
    --surface: #ffffff;
    --text: #14233f;
    --secondary: #4e5e7a;
    --primary: #2459c9;
    --outline: #75849f;
    --danger: #b3252f;
    --danger-soft: #fde9ea;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --background: #0b1322;
      --surface: #172339;
      --text: #eef3fb;
      --secondary: #a9b7ce;
      --primary: #8ab3ff;
      --outline: #7f90ae;
      --danger: #ffa0a5;
      --danger-soft: #42202a;
    }
  }
  * {
    box-sizing: border-box;
  }
  body {
    margin: 0;
    background: var(--background);
    color: var(--text);
    font:
      1rem/1.5 system-ui,
      sans-serif;
    overflow-wrap: anywhere;
  }
  header {
    padding: 32px 16px 64px;
    background: linear-gradient(135deg, #14233f, #1f4dae);
    color: #ffffff;
  }
  header div {
    display: flex;
    align-items: center;
    gap: 12px;
    max-width: 528px;
    margin: auto;
    font-size: 1.375rem;
    font-weight: 700;
  }
  main {
    width: calc(100% - 32px);
    max-width: 528px;
    margin: -36px auto 32px;
    padding: 24px;
    border-radius: 22px;
    background: var(--surface);
  }
  h1 {
    margin: 0 0 8px;
    font-size: min(1.5rem, 36px);
    line-height: 1.25;
  }
  h2 {
    margin: 24px 0 4px;
    font-size: 1.125rem;
  }
  h2 + p,
  h2 + ul {
    margin-top: 8px;
  }
  main > :last-child {
    margin-bottom: 0;
  }
  p,
  li {
    color: var(--secondary);
  }
  ul {
    padding-left: 1.25em;
  }
  li + li {
    margin-top: 8px;
  }
  a {
    color: var(--primary);
  }
  label {
    display: block;
    margin-bottom: 8px;
    font-size: 0.875rem;
    font-weight: 700;
  }
  input {
    width: 100%;
    min-height: 52px;
    padding: 0 16px;
    border: 1px solid var(--outline);
    border-radius: 14px;
    background: none;
    color: inherit;
    font: inherit;
  }
  .button {
    display: block;
    width: 100%;
    margin: 20px 0;
    padding: 14px;
    border: 0;
    border-radius: 26px;
    background: var(--text);
    color: var(--surface);
    font: inherit;
    font-weight: 700;
    text-align: center;
    text-decoration: none;
  }
  .code {
    margin: 0;
    padding: 14px 0;
    border-radius: 14px;
    background: var(--background);
    color: var(--text);
    font:
      700 min(1.625rem, 11vw) / 1.2 Menlo,
      Consolas,
      monospace;
    letter-spacing: 4px;
    text-align: center;
  }
  .button:active {
    opacity: 0.7;
  }
  .button.danger {
    background: var(--danger);
  }
  .button.secondary {
    margin: 8px 0;
    background: var(--background);
    color: var(--primary);
  }
  .error {
    padding: 12px 16px;
    border-radius: 14px;
    background: var(--danger-soft);
    font-size: 0.875rem;
    font-weight: 700;
    color: var(--danger);
  }
</style>`;
