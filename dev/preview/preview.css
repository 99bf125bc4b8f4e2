html,
body,
#root {
  height: 100%;
  margin: 0;
}
#root {
  display: flex;
}
/* A phone has its system font, no focus ring on inputs, and no permanent scroll bars. */
* {
  font-family: 'Inter Variable', system-ui, sans-serif !important;
  scrollbar-width: none;
  -webkit-font-smoothing: antialiased;
}
input,
textarea {
  outline: none;
}
/* A multiline input grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}
.status-bar {
  position: fixed;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 0 28px 0 36px;
  color: white;
  font-size: 15px;
  font-weight: 600;
  mix-blend-mode: difference;
  pointer-events: none;
}
.status-bar span {
  flex: 1;
}
.workbench {
  display: flex;
  flex: 1;
  justify-content: center;
  gap: 32px;
  padding: 16px;
  overflow: hidden;
  background: #dce3ec;
  color: #0f172a;
  font-size: 13px;
}
.phone {
  flex: none;
  align-self: center;
  width: 390px;
  height: min(844px, 100%);
  border: 0;
  border-radius: 40px;
  box-shadow: 0 12px 40px #0f172a33;
}
.panel {
  flex: 0 1 680px;
  overflow-y: auto;
}
.panel header {
  display: flex;
  align-items: center;
  gap: 8px;
}
.panel h1 {
  flex: 1;
  font-size: 18px;
}
.panel h2 {
  margin: 0 0 6px;
  font-size: 14px;
}
.sections {
  columns: 300px;
  gap: 12px;
}
.panel section {
  margin-bottom: 12px;
  padding: 14px 16px;
  border-radius: 16px;
  background: white;
  break-inside: avoid;
}
.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 32px;
}
.panel :is(button, select, input[type='text']) {
  max-width: 170px;
  padding: 5px 8px;
  border: 1px solid #cbd5e1;
  border-radius: 8px;
  background: white;
  color: inherit;
  font-size: inherit;
}
.panel :focus-visible {
  outline: 2px solid #0a68da;
}
.events {
  max-height: 160px;
  margin: 0;
  padding: 0;
  overflow-y: auto;
  line-height: 1.6;
  list-style: none;
  overflow-wrap: anywhere;
}
