@font-face {
  font-family: Lato;
  font-weight: 400;
  font-display: swap;
  src: url('Lato-Regular.woff2') format('woff2');
}

@font-face {
  font-family: Lato;
  font-weight: 700;
  font-display: swap;
  src: url('Lato-Bold.woff2') format('woff2');
}

:root {
  color-scheme: light dark;
  --brand: #ff9a3e;
  --brand-label: #2b2b2b;
  --brand-text: #a84b00;
  --brand-stroke: #d46a00;
  --text: #2b2b2b;
  --supporting-text: #5c6468;
  --card: #ffffff;
  --canvas: #f6f6f6;
  --outline: #8a9094;
  --danger-fill: #b92323;
  --danger: #b92323;
  --danger-tint: #ffebee;
  --positive: #0f7048;
  --positive-tint: #e8f5e9;
}

@media (prefers-color-scheme: dark) {
  :root {
    --brand-text: #ffb366;
    --brand-stroke: #ff9a3e;
    --text: #f2f2f2;
    --supporting-text: #b9bfc2;
    --card: #222527;
    --canvas: #151718;
    --outline: #80878b;
    --danger: #ff9c94;
    --danger-tint: #40211f;
    --positive: #74d6a4;
    --positive-tint: #17332a;
  }
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--canvas);
  color: var(--text);
  font: 1rem/1.5 Lato, sans-serif;
  font-variant-ligatures: none;
  overflow-wrap: break-word;
}

header {
  background: var(--card);
}

.brand,
main,
footer {
  max-width: 640px;
  margin: 0 auto;
  padding: 12px 16px;
}

.brand {
  display: flex;
  gap: 8px;
  align-items: center;
  font-size: 1.25rem;
  font-weight: 700;
}

h1 {
  margin: 12px 0 8px;
  font-size: 1.75rem;
  line-height: 1.3;
}

h2 {
  margin: 0 0 12px;
  padding-left: 12px;
  border-left: 4px solid var(--brand);
  font-size: 1.125rem;
}

p,
ul {
  margin: 0 0 12px;
}

ul {
  padding-left: 20px;
}

li + li {
  margin-top: 4px;
}

a,
summary {
  color: var(--brand-text);
  font-weight: 700;
  cursor: pointer;
}

summary {
  margin: -12px 0;
  padding: 12px 0;
}

details[open] summary {
  margin-bottom: 0;
}

footer,
.supporting {
  color: var(--supporting-text);
}

footer {
  font-size: 0.875rem;
}

nav a {
  display: inline-block;
  padding: 14px 16px 14px 0;
}

.card {
  margin: 12px 0;
  padding: 16px;
  border-radius: 16px;
  background: var(--card);
}

.card > p:last-child,
.card > ul:last-child {
  margin-bottom: 0;
}

.banner {
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--danger-tint);
  color: var(--danger);
  font-weight: 700;
}

.banner.positive {
  background: var(--positive-tint);
  color: var(--positive);
}

.field {
  position: relative;
  margin: 20px 0 16px;
}

.field label {
  position: absolute;
  top: -0.6rem;
  left: 12px;
  padding: 0 4px;
  background: var(--card);
  color: var(--supporting-text);
  font-size: 0.75rem;
  font-weight: 700;
}

.field p {
  margin: 4px 16px 0;
  color: var(--danger);
  font-size: 0.875rem;
  font-weight: 700;
}

input,
button {
  width: 100%;
  min-height: 56px;
  padding: 0 16px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: none;
  color: inherit;
  font: inherit;
}

input[aria-invalid] {
  border: 2px solid var(--danger);
}

input:focus {
  border: 2px solid var(--brand-stroke);
  outline: none;
}

form + form {
  margin-top: 12px;
}

button {
  border-color: var(--text);
  font-weight: 700;
  cursor: pointer;
}

button:active {
  transform: scale(0.98);
}

button.filled {
  border: 0;
  background: var(--brand);
  color: var(--brand-label);
}

button.destructive {
  border: 0;
  background: var(--danger-fill);
  color: #ffffff;
}
