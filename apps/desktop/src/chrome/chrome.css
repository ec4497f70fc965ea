/* The parts that the browser draws. DesktopChrome sets a variable for each color of the theme. */

:root[data-theme] {
  color-scheme: dark;
  background: var(--background);
  color: var(--text);
  caret-color: var(--primary);
  accent-color: var(--primary);
  scrollbar-color: color-mix(in srgb, var(--textMuted) 50%, transparent) transparent;
  -webkit-tap-highlight-color: transparent;
}

:root[data-theme='light'] {
  color-scheme: light;
}

* {
  scrollbar-width: thin;
}

::selection {
  background: var(--primary);
  color: var(--onPrimary);
}

/* The browser's own autofill background cannot be overridden, only covered. */
input:autofill {
  border-radius: 14px;
  box-shadow: inset 0 0 0 100px var(--surface);
  background-clip: text;
  -webkit-text-fill-color: var(--text);
}

/* The calendar that this icon opens cannot be themed. The date can still be typed. */
[data-theme='nightRed'] ::-webkit-calendar-picker-indicator {
  display: none;
}

/* Two rings show on any background, and inside the control no parent clips them. */
:where(:focus-visible) {
  outline: 2px solid var(--text);
  outline-offset: -2px;
}

/* A dialog focuses its backdrop when it opens. */
[tabindex='-1']:focus-visible {
  outline: none;
}

[role][tabindex='0']:focus-visible {
  box-shadow: inset 0 0 0 4px var(--surface);
}

@media (hover: hover) {
  [role][tabindex='0']:hover {
    --tint: color-mix(in srgb, var(--textMuted) 14%, transparent);
    background-image: linear-gradient(var(--tint), var(--tint));
  }
}

[role='tooltip'] {
  position: fixed;
  z-index: 10000;
  width: max-content;
  pointer-events: none;
}

/* A multiline input grows with its text, as on the phone. */
textarea {
  field-sizing: content;
}
