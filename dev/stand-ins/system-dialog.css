.system-dialog {
  box-sizing: border-box;
  width: 100%;
  max-width: none;
  max-height: none;
  padding: 20px 16px calc(16px + env(safe-area-inset-bottom));
  border: 0;
  outline: none;
  font:
    16px/1.4 "SourceSans3-Regular",
    sans-serif;
}

.system-dialog[open] {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.system-dialog::backdrop {
  background: rgb(0 0 0 / 45%);
}

.system-dialog.sheet {
  margin: auto 0 0;
  border-radius: 16px 16px 0 0;
  background: #f2f2f7;
  color: #1c1c1e;
}

.system-dialog.full-screen {
  height: 100%;
  margin: 0;
  padding-top: calc(16px + env(safe-area-inset-top));
  background: #000;
  color: #fff;
}

.system-dialog h2 {
  margin: 0;
  font:
    17px "Lexend-Medium",
    sans-serif;
  text-align: center;
}

.system-dialog label {
  display: flex;
  justify-content: space-between;
}

.system-dialog .content {
  margin: 0;
  padding: 12px 16px;
  border: 0;
  border-radius: 12px;
  background: #fff;
  font: inherit;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.system-dialog footer {
  display: flex;
  gap: 8px;
}

.system-dialog button {
  flex: 1;
  min-height: 48px;
  border: 0;
  border-radius: 12px;
  outline-offset: -2px;
  background: rgb(120 120 128 / 24%);
  color: inherit;
  font:
    16px "SourceSans3-SemiBold",
    sans-serif;
  cursor: pointer;
}

.system-dialog button:last-child {
  background: #0e7490;
  color: #fff;
}

.system-dialog button:disabled {
  opacity: 0.5;
}

.system-dialog .advanced-cropper {
  z-index: -1;
  flex: 1;
  min-height: 0;
  overflow: visible;
}
