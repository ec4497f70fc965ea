:root {
  --page: #dedbcf;
  --card: #f6f4ee;
  --text: #171a17;
  --text-muted: #555c55;
  --primary: #1f4d3a;
  --primary-container: #e1ede5;
  --accent: #f5c518;
  --column-height: min(884px, 100dvh - 32px);
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  display: flex;
  flex-wrap: wrap;
  gap: 40px;
  place-content: center;
  min-height: 100dvh;
  padding: 16px 24px;
  background: var(--page);
  color: var(--text);
  font:
    14px/18px Barlow_500Medium,
    system-ui;
}
h1,
h2,
strong,
summary,
button {
  font-family: Barlow_600SemiBold, system-ui;
  font-weight: normal;
}
h1 {
  font:
    32px/36px BarlowSemiCondensed_700Bold,
    system-ui;
}
h2 {
  color: var(--text-muted);
  font-size: 12px;
  letter-spacing: 0.8px;
  text-transform: uppercase;
}
p,
small {
  color: var(--text-muted);
  font:
    14px/18px Barlow_500Medium,
    system-ui;
}
pre {
  font: inherit;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

/* Controls */
button,
select {
  display: inline-flex;
  gap: 6px;
  align-items: center;
  min-height: 32px;
  padding: 0 12px;
  border: 0;
  border-radius: 16px;
  background: var(--primary-container);
  color: var(--primary);
  font-size: inherit;
  text-decoration: none;
}
select {
  font: inherit;
}
button,
select,
summary,
label {
  cursor: pointer;
}
button:hover {
  filter: brightness(0.96);
}
input {
  accent-color: var(--primary);
}
[aria-pressed='true'] {
  background: var(--primary);
  color: #fff;
}

/* Phones */
figure {
  display: grid;
  grid-template-rows: 32px 1fr;
  gap: 14px;
  width: 390px;
  height: var(--column-height);
  padding-bottom: 6px;
}
figure:has([name='desktop-size'][aria-pressed='true']) {
  flex: 1 0 900px;
}
figcaption {
  align-self: center;
}
iframe {
  width: 100%;
  height: 100%;
  border: 0;
  border-radius: 24px;
  background: var(--card);
  box-shadow:
    0 0 0 6px var(--text),
    0 12px 40px #0005;
}
.phone-bar {
  display: flex;
  gap: 6px;
  align-items: center;
}
.phone-bar strong {
  flex: 1;
  font-size: 16px;
}
.phone-bar button:not([aria-pressed='true']) {
  background: var(--card);
}
.phone-bar button[title] {
  padding: 0 8px;
}
.phone-bar button[role='switch'][aria-checked='false'] {
  background: var(--accent);
  color: var(--text);
}

/* Panel */
aside {
  width: 340px;
  height: var(--column-height);
  overflow-y: auto;
}
nav {
  display: flex;
  margin: 12px 0;
  border-radius: 16px;
  background: var(--card);
}
nav button {
  flex: 1;
  justify-content: center;
}
nav [aria-pressed='false'] {
  background: none;
}
section {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 6px;
  margin-top: 10px;
  padding: 12px 14px;
  border-radius: 16px;
  background: var(--card);
}
section > :not(button) {
  flex-basis: 100%;
  min-width: 0;
}
label {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
.tour {
  gap: 0;
  padding: 6px;
}
.tour button {
  flex-basis: 100%;
  gap: 12px;
  padding: 6px 8px;
  border-radius: 12px;
  background: var(--card);
  color: var(--text);
  font-size: 16px;
  text-align: left;
}
.tour svg {
  flex: none;
  box-sizing: content-box;
  padding: 10px;
  border-radius: 12px;
  background: var(--primary-container);
  color: var(--primary);
}
.tour small {
  display: block;
}

/* In a narrow window the phone comes first, and on a phone it fills the screen. */
@media (max-width: 817px) {
  aside {
    order: 1;
    width: min(390px, 100% - 32px);
    height: auto;
  }
}
@media (max-width: 500px) {
  body {
    gap: 24px;
    padding: 0 0 16px;
  }
  figure {
    grid-template-rows: 100dvh auto;
    width: 100%;
    height: auto;
  }
  figcaption {
    order: 1;
    padding: 0 16px;
  }
  iframe {
    border-radius: 0;
    box-shadow: none;
  }
}
