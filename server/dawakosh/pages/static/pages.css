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
  --information-tint: #e9f2fc;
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
    --danger-fill: #cf3434;
    --danger: #ff9c94;
    --danger-tint: #40211f;
    --positive: #74d6a4;
    --positive-tint: #17332a;
    --information-tint: #1a2c42;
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
  text-wrap: pretty;
}

.phone {
  white-space: nowrap;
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

li::marker {
  color: var(--brand-stroke);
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
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin: -12px 0;
  padding: 12px 4px 12px 0;
}

summary::-webkit-details-marker {
  display: none;
}

summary::after {
  content: '';
  width: 7px;
  height: 7px;
  border: solid;
  border-width: 0 2px 2px 0;
  transform: translateY(-2px) rotate(45deg);
}

details[open] summary::after {
  transform: translateY(2px) rotate(-135deg);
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

.banner.information {
  background: var(--information-tint);
  color: var(--text);
  font-size: 0.875rem;
  font-weight: 400;
}

.receipt {
  padding: 24px;
  text-align: center;
  text-wrap: balance;
}

.receipt svg {
  margin-bottom: 8px;
  border-radius: 50%;
  background: var(--positive-tint);
  fill: none;
  stroke: var(--positive);
}

.receipt [role='status'] {
  font-size: 1.125rem;
  font-weight: 700;
}
