:root {
  color-scheme: light dark;
  font-family: Roboto, sans-serif;
  background: light-dark(#f1f5f9, #0b1220);
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: none;
}

/* A phone draws no focus ring around a text input. */
input:focus,
textarea:focus {
  outline: none;
}

/* A multiline input on a phone grows with its text. */
textarea {
  field-sizing: content;
}

.font-scaled [data-scaled-text] {
  font-size: var(--font-size) !important;
  line-height: var(--line-height) !important;
}

.desktop {
  display: grid;
  flex: 1;
  place-items: center;
  background: light-dark(#dbe2ec, #04070d);
}

.phone-frame {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 8px solid light-dark(#0f172a, #26334a);
  border-radius: 32px;
  box-shadow: 0 24px 48px rgb(15 23 42 / 25%);
}

.banner {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 10000;
  padding: 12px 16px;
  border: 0;
  border-radius: 16px;
  background: #1e293b;
  box-shadow: 0 8px 24px rgb(0 0 0 / 35%);
  color: #f1f5f9;
  font: 13px/18px Roboto;
  overflow-wrap: anywhere;
  text-align: left;
}

.banner strong {
  display: block;
}

/* Only a notification's banner is interactive; the others must not cover the controls below. */
div.banner {
  pointer-events: none;
}

.web-view {
  flex: 1;
  width: 100%;
  height: 100%;
  min-height: 0;
  border: 0;
}

.map {
  isolation: isolate;
  position: absolute;
  inset: 0;
  overflow: hidden;
}

.map > svg {
  display: block;
  width: 100%;
  height: 100%;
}

.map-marker {
  position: absolute;
  display: grid;
  width: 44px;
  height: 52px;
  padding: 0;
  border: 0;
  background: none;
  place-items: end center;
  translate: -50% -100%;
}

.date-picker {
  box-sizing: border-box;
  width: min(320px, 100vw - 32px);
  padding: 24px 24px 12px;
  border: 0;
  border-radius: 24px;
  background: light-dark(#fff, #162033);
  color: light-dark(#0f172a, #f1f5f9);
}

.date-picker::backdrop {
  background: light-dark(rgb(15 23 42 / 62%), rgb(0 0 0 / 70%));
}

.date-picker label {
  font: 700 17px/22px Roboto;
}

.date-picker input {
  box-sizing: border-box;
  width: 100%;
  height: 52px;
  margin: 16px 0 12px;
  padding: 0 12px;
  border: 1px solid #8593a8;
  border-radius: 12px;
  background: none;
  color: inherit;
  font: 16px Roboto;
}

.date-picker-actions {
  display: flex;
  justify-content: flex-end;
}

.date-picker button {
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  background: none;
  color: light-dark(#1d4ed8, #8db2ff);
  font: 700 15px Roboto;
}
