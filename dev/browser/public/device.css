* {
  box-sizing: border-box;
}
body {
  display: flex;
  flex-wrap: wrap;
  gap: 32px;
  justify-content: center;
  margin: 0;
  padding: 16px;
  background: #dedbcf;
  color: #171a17;
  font:
    14px/20px system-ui,
    sans-serif;
}
iframe {
  width: 390px;
  height: min(844px, 100dvh - 32px);
  border: 0;
  border-radius: 24px;
  background: #f6f4ee;
  box-shadow:
    0 0 0 6px #171a17,
    0 12px 40px #0005;
}
body:has(#desktop-size:checked) iframe {
  flex: 1;
}
aside {
  width: 300px;
  max-height: calc(100dvh - 32px);
  overflow-y: auto;
}
h1 {
  margin: 0 0 12px;
  font-size: 20px;
}
h2 {
  flex-basis: 100%;
  margin: 0;
  color: #555c55;
  font-size: 12px;
  letter-spacing: 0.8px;
  text-transform: uppercase;
}
section {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-bottom: 12px;
  padding: 14px;
  border-radius: 16px;
  background: #f6f4ee;
}
p,
label,
details {
  flex-basis: 100%;
  min-width: 0;
  margin: 0;
}
label {
  display: flex;
  gap: 8px;
  align-items: center;
}
input,
select {
  min-width: 0;
  accent-color: #1f4d3a;
  font: inherit;
}
button,
section > a {
  padding: 6px 12px;
  border: 0;
  border-radius: 10px;
  background: #e1ede5;
  color: #1f4d3a;
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
button[aria-pressed='true'],
a[aria-current='true'] {
  background: #1f4d3a;
  color: #fff;
}
summary {
  font-weight: 600;
  cursor: pointer;
}
pre {
  font: inherit;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
@media (max-width: 500px) {
  body {
    padding: 0;
  }
  iframe {
    width: 100%;
    height: 100dvh;
    border-radius: 0;
    box-shadow: none;
  }
}
