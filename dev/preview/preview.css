@font-face {
  font-family: 'Inter-Regular';
  src: url('../../src/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: 'Inter-Medium';
  src: url('../../src/assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../../src/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: 'NotoSerif-SemiBold';
  src: url('../../src/assets/fonts/NotoSerif-SemiBold.ttf');
}
@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
body {
  display: flex;
  justify-content: center;
  align-items: center;
  background: #d8dde5;
}
@media (prefers-color-scheme: dark) {
  body {
    background: #030712;
  }
}

#phone {
  display: flex;
  width: 100%;
  height: 100%;
  overflow: hidden;
}
#phone > * {
  min-width: 0;
}
#phone * {
  scrollbar-width: none;
}
/* The input's box shows the focus. */
#phone input,
#phone textarea {
  outline: none;
  resize: none;
}

#dev-panel {
  font: 13px/18px 'Inter-Regular';
  color: #111827;
}
#dev-panel details {
  position: fixed;
  top: 0;
  left: 50%;
  transform: translateX(-50%);
  max-height: 90%;
  overflow: auto;
  background: #fff;
  border: 1px solid #e5e7eb;
  border-radius: 0 0 12px 12px;
}
#dev-panel details[open] {
  width: 280px;
}
#dev-panel summary {
  padding: 0 8px;
  font-size: 10px;
  line-height: 12px;
  cursor: pointer;
}
#dev-panel section {
  padding: 8px 16px;
}
#dev-panel h2 {
  margin: 4px 0;
  font: 13px 'Inter-SemiBold';
}
#dev-panel pre {
  font: inherit;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
#dev-panel small {
  display: block;
  color: #5b6472;
}
#dev-panel button {
  display: block;
  width: 100%;
  padding: 6px 8px;
  border-radius: 8px;
  text-align: left;
}
#dev-panel button:hover {
  background: #f3f4f6;
}

@media (min-width: 600px) {
  #phone {
    flex: none;
    width: 390px;
    max-height: 844px;
    border-radius: 24px;
  }
}
@media (min-width: 1000px) {
  #dev-panel details {
    top: 24px;
    left: calc(50% + 215px);
    transform: none;
    border-radius: 12px;
  }
  #dev-panel summary {
    padding: 8px 16px;
    font-size: 13px;
  }
}

/* A multiline input grows with its text, as on the phone. */
textarea {
  field-sizing: content;
}
/* Focusing an input while the top tabs slide would scroll an `overflow: hidden` pager. */
div:has(> div > div > div > [role='tablist']) {
  overflow: clip;
}
