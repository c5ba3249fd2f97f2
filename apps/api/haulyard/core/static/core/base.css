/* Tokens and controls shared by the website, the sign-in pages and checkout. */

@font-face {
  font-family: "Plus Jakarta Sans";
  font-weight: 200 800;
  font-display: swap;
  src: url("fonts/plus-jakarta-sans-latin.woff2") format("woff2");
}

@font-face {
  font-family: "Plus Jakarta Sans";
  font-weight: 200 800;
  font-display: swap;
  src: url("fonts/plus-jakarta-sans-latin-ext.woff2") format("woff2");
  unicode-range: U+0100-024F;
}

@font-face {
  font-family: Sora;
  font-weight: 700;
  font-display: swap;
  src: url("fonts/sora-bold.woff2") format("woff2");
}

:root {
  color-scheme: dark;
  --page: #0a0e14;
  --sheet: #0d1119;
  --input: #131923;
  --card: #161c26;
  --card-pressed: #1b2230;
  --card-border: rgb(255 255 255 / 7%);
  --divider: #222a36;
  --chip-border: #3a4252;
  --input-border: #667085;
  --text: #f4f6f9;
  --text-secondary: #9aa4b2;
  --placeholder: #8b95a5;
  --accent: #ff6b00;
  --accent-text: #ff8a33;
  --accent-pressed: #cc5500;
  --on-accent: #0a0d12;
  --link: #fbbf24;
  --success: #4ade80;
  --information: #60a5fa;
  --error: #f87171;
  --destructive: #dc2626;
}

*,
*::before,
*::after {
  box-sizing: border-box;
}

body {
  min-height: 100vh;
  margin: 0;
  background:
    radial-gradient(640px 420px at 100% 0, rgb(255 107 0 / 12%), transparent) no-repeat,
    radial-gradient(640px 420px at 0 100%, rgb(59 91 246 / 8%), transparent) no-repeat var(--page);
  color: var(--text);
  font: 15px/22px "Plus Jakarta Sans", system-ui, sans-serif;
  overflow-wrap: break-word;
  /* Hinting closes this font's narrow spaces on a low-density screen. */
  text-rendering: geometricPrecision;
}

h1,
h2,
p {
  margin: 0;
}

h1 {
  font-size: 28px;
  line-height: 34px;
  text-wrap: balance;
}

h2 {
  font-size: 20px;
  font-weight: 600;
  line-height: 26px;
}

a {
  color: var(--link);
}

:focus-visible {
  outline: 2px solid var(--accent-text);
  outline-offset: 2px;
}

.wordmark {
  display: inline-flex;
  gap: 10px;
  align-items: center;
  color: var(--text);
  font: 700 20px/30px Sora, sans-serif;
  text-decoration: none;
}

.narrow-page {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 20px;
  max-width: 440px;
  margin: 0 auto;
  padding: 32px 16px 48px;
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}

.secondary-text {
  color: var(--text-secondary);
}

.error-text,
.errorlist {
  margin: 0;
  padding: 0;
  color: var(--error);
  font-size: 13px;
  line-height: 18px;
  list-style: none;
}

.notice {
  padding: 12px 16px;
  border-radius: 10px;
  background: color-mix(in srgb, currentcolor 16%, transparent);
  color: var(--link);
}

.notice-success {
  color: var(--success);
}

.notice-error {
  color: var(--error);
}

.card,
.hero-card {
  padding: 20px;
  border: 1px solid var(--card-border);
  border-radius: 18px;
  background: var(--card);
}

.hero-card {
  border-color: rgb(255 107 0 / 30%);
  background:
    radial-gradient(70% 120% at 100% 0, rgb(255 107 0 / 30%), transparent),
    linear-gradient(135deg, #2a1808, #16110c, #121620);
}

.field {
  display: grid;
  gap: 6px;
}

.field > label {
  color: var(--text-secondary);
  font-size: 13px;
  font-weight: 600;
}

input:not([type="checkbox"], [type="radio"]),
select,
textarea {
  width: 100%;
  min-height: 52px;
  padding: 12px 14px;
  border: 1px solid var(--input-border);
  border-radius: 10px;
  background: var(--input);
  color: var(--text);
  font: inherit;
  /* Safari on iOS zooms in on a field with smaller text. */
  font-size: 16px;
}

:is(input[type="search"], .field > *):focus-visible {
  outline-offset: -1px;
}

.field [aria-invalid="true"] {
  border-color: var(--error);
  outline-color: var(--error);
}

::placeholder {
  color: var(--placeholder);
}

.button {
  display: inline-flex;
  gap: 8px;
  align-items: center;
  justify-content: center;
  min-height: 52px;
  padding: 0 20px;
  border: 1px solid transparent;
  border-radius: 10px;
  background: var(--accent);
  color: var(--on-accent);
  font: inherit;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:hover {
  filter: brightness(1.1);
}

.button:active {
  transform: scale(0.98);
}

.button-secondary {
  border-color: var(--input-border);
  background: transparent;
  color: var(--text);
}

.button-secondary:hover {
  border-color: var(--text-secondary);
}

.button-destructive {
  background: var(--destructive);
  color: #fff;
}
