html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  color-scheme: light dark;
  background: light-dark(#e2e8f0, #020617);
  font:
    16px/1.5 system-ui,
    sans-serif;
}

#root {
  display: flex;
  height: 100%;
  overflow: hidden;
  background: light-dark(#f8fafc, #0f172a);
}

/* A wide window shows a phone in its middle. */
@media (min-width: 540px) {
  body {
    display: flex;
    align-items: center;
    justify-content: center;
  }

  #root {
    width: 390px;
    height: min(844px, 100% - 24px);
    border-radius: 24px;
    box-shadow:
      0 0 0 1px light-dark(#cbd5e1, #334155),
      0 20px 50px #0f172a33;
  }
}

/* A phone draws no focus ring inside a text field. */
input,
textarea {
  outline: none;
}

.waiting {
  margin: auto;
  padding: 32px;
  text-align: center;
}

.viewfinder {
  position: absolute;
  display: grid;
  place-items: center;
  width: 100%;
  height: 100%;
  object-fit: cover;
  background: #1e293b;
  color: #f1f5f9;
  text-align: center;
}

.viewfinder span {
  max-width: 200px;
}

dialog {
  box-sizing: border-box;
  width: min(350px, 100% - 32px);
  padding: 24px;
  border: 0;
  border-radius: 24px;
  overflow-wrap: anywhere;
}

dialog::backdrop {
  background: #0008;
}

dialog h2 {
  margin: 0;
  font-size: 16px;
}

dialog button {
  width: 100%;
  height: 48px;
  border: 0;
  border-radius: 12px;
  font: inherit;
}
