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
  position: relative;
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 40px);
  overflow: hidden;
  border-radius: 44px;
  background: black;
  box-shadow:
    0 0 0 8px black,
    0 0 0 10px #3a3e48;
}

.phone.landscape {
  width: 844px;
  height: 390px;
}

.phone iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

/* The notch. */
.phone::after {
  content: '';
  position: absolute;
  inset: 10px calc(50% - 52px) auto;
  height: 28px;
  border-radius: 14px;
  background: black;
}

.phone.landscape::after {
  inset: calc(50% - 52px) auto auto 10px;
  width: 28px;
  height: 104px;
}

/* Inside the frame. A page cannot set `env(safe-area-inset-*)`, which react-native-safe-area-context reads from this element. */
.framed > div[style*='safe-area-inset'] {
  padding: 47px 0 34px !important;
}

@media (orientation: landscape) {
  .framed > div[style*='safe-area-inset'] {
    padding: 0 47px 21px !important;
  }
}

.overlay {
  position: absolute;
  inset: 0;
  align-content: center;
  background: #14161b;
  font-size: 15px;
  text-align: center;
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
  min-height: 24px;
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

.panel .sounds {
  flex-wrap: wrap;
}

.panel .sounds button {
  flex-basis: 22%;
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
