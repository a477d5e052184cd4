.desktop {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: safe center;
  gap: 40px;
  padding: 0 24px;
  overflow-x: auto;
  color: #f5f5f7;
  color-scheme: dark;
  font-size: 13px;
}

.phone {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 40px);
  border: 0;
  border-radius: 26px;
  background: black;
  box-shadow:
    0 0 0 8px black,
    0 0 0 10px #3a3e48;
}

.phone.landscape {
  width: 844px;
  height: 390px;
}

.panel {
  display: grid;
  flex: none;
  gap: 6px;
  width: 290px;
  max-height: calc(100vh - 20px);
  overflow-y: auto;
  scrollbar-width: thin;
}

.panel fieldset {
  min-width: 0;
  margin: 0;
  padding: 6px 14px;
  border: 0;
  border-radius: 14px;
  background: #191b20;
}

.panel legend {
  display: contents;
  color: #a0a4ae;
  font-size: 12px;
  font-weight: 600;
  line-height: 22px;
}

.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 27px;
}

.panel input {
  width: 16px;
  height: 16px;
  margin: 0;
  accent-color: #ffb829;
}

.panel select,
.panel button {
  border: 0;
  border-radius: 7px;
  background: #2b2e36;
  color: inherit;
  font-size: inherit;
}

.panel select {
  width: 136px;
  padding: 2px 6px;
}

.panel .buttons {
  display: flex;
  gap: 6px;
  margin: 6px 0;
}

.panel button {
  flex: 1;
  height: 30px;
  font-weight: 600;
  cursor: pointer;
}

.panel button.primary {
  background: #ffb829;
  color: #1a1200;
}

.panel button:active {
  opacity: 0.7;
}

.panel p {
  margin: 4px 0;
  overflow: hidden;
  color: #ffb829;
  text-overflow: ellipsis;
  white-space: nowrap;
}
