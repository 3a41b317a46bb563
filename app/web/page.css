html {
  height: 100%;
  overflow: hidden;
  background: color-mix(in srgb, Canvas 92%, CanvasText);
}

/* The transform makes the body the frame for fixed sheets and dialogs too. */
body {
  height: 100%;
  max-width: 430px;
  margin: 0 auto;
  overflow: clip;
  transform: translateZ(0);
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}

#root {
  display: flex;
  height: 100%;
}

/* The launch screen, shown until the app's script has drawn. A fetched logo could lose that race. */
#root:empty {
  background: Canvas url('./public/favicon.svg?inline') center / 88px no-repeat;
}

/* Fields draw their own focus ring. */
input:focus,
textarea:focus {
  outline: none;
}

/* Focusing a field in a sheet that is still sliding up would scroll the sheet's hidden frame. */
[aria-modal] [style*='overflow: hidden'] {
  overflow: clip !important;
}
