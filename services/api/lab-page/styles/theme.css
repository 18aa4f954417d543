@font-face {
  font-family: 'Manrope';
  font-weight: 500;
  font-display: swap;
  src: url('@fontsource/manrope/files/manrope-latin-500-normal.woff2');
}

@font-face {
  font-family: 'Manrope';
  font-weight: 700;
  font-display: swap;
  src: url('@fontsource/manrope/files/manrope-latin-700-normal.woff2');
}

@font-face {
  font-family: 'Space Grotesk';
  font-weight: 700;
  font-display: swap;
  src: url('@fontsource/space-grotesk/files/space-grotesk-latin-700-normal.woff2');
}

/* The same values as the app's palettes. */
:root {
  color-scheme: light;
  --background: #f0f3f9;
  --surface: #ffffff;
  --surface-muted: #dfe6f1;
  --outline: #75849f;
  --text: #14233f;
  --text-secondary: #4e5e7a;
  --primary: #2459c9;
  --on-primary: #ffffff;
  --primary-soft: #e2ecfe;
  --success: #0a6a4a;
  --danger: #b3252f;
  --danger-soft: #fde9ea;
  --code-background: #101c33;
  --code-text: #e8eefa;
  --code-keyword: #93baff;
  --code-literal: #86e8bd;
  --code-comment: #97a7c4;
  --hero-raised: #466bb4;
  --on-hero: #ffffff;
  --scrim: #0b132299;
  --code-font: Menlo, monospace;
  --text-unit: 1px;
  --caption-size: calc(12 * var(--text-unit));
  --label-size: calc(13 * var(--text-unit));
  --body-size: calc(14 * var(--text-unit));
  --subheading-size: calc(15 * var(--text-unit));
  --heading-size: calc(18 * var(--text-unit));
}

/* Android's WebView scales text by itself. On iOS only this font, 17px by default, follows the text size setting. */
@supports (font: -apple-system-body) {
  :root {
    font: -apple-system-body;
    --text-unit: clamp(1px, 1rem / 17, 2px);
  }
}

:root[data-theme='dark'] {
  color-scheme: dark;
  --background: #0b1322;
  --surface: #172339;
  --surface-muted: #24344f;
  --outline: #7f90ae;
  --text: #eef3fb;
  --text-secondary: #a9b7ce;
  --primary: #8ab3ff;
  --on-primary: #0b1322;
  --primary-soft: #1d345c;
  --success: #72ddb1;
  --danger: #ffa0a5;
  --danger-soft: #42202a;
  --code-background: #060c17;
}
