.other-tab-notice {
  position: fixed;
  inset: 0;
  display: grid;
  place-content: center;
  padding: 24px;
  color-scheme: light dark;
  background: Canvas;
  color: CanvasText;
  font-family: system-ui, sans-serif;
  text-align: center;
  /* A free lock is granted before the notice appears. */
  animation: delay-notice 1s step-end;
}
@keyframes delay-notice {
  from {
    opacity: 0;
  }
}
