html,
body,
#root {
  height: 100%;
  margin: 0;
}

html {
  color-scheme: light dark;
}

#root {
  display: flex;
  overflow: hidden;
}

/*
 * On a phone a covered screen keeps its layout. React Navigation's web build removes it, and
 * FlashList then measures its rows as empty and mounts all of them.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

#panel {
  display: none;
}

/* In a wide window the body is the phone, and the panel stands beside it. */
@media (min-width: 760px) {
  html {
    display: grid;
    place-items: center;
    background: light-dark(#dcdcd3, #1c221f);
  }

  body {
    width: 390px;
    height: min(844px, 100vh - 32px);
    /* The transform also makes the body the containing block of the app's fixed-position modal. */
    transform: translateX(-172px);
  }

  #root,
  [aria-modal] {
    border-radius: 28px;
    overflow: clip;
  }

  #panel {
    position: absolute;
    inset: 0 auto 0 calc(100% + 24px);
    display: block;
    width: 320px;
    overflow-y: auto;
    font:
      13px/18px Figtree-Regular,
      sans-serif;
  }

  #panel section {
    display: flex;
    flex-wrap: wrap;
    gap: 6px 10px;
    margin-bottom: 10px;
    padding: 12px 16px 16px;
    border-radius: 20px;
    background: light-dark(#fff, #121815);
  }

  #panel :is(h2, p) {
    width: 100%;
    margin: 0;
  }

  #panel h2 {
    font:
      15px/24px Figtree-SemiBold,
      sans-serif;
  }

  #panel button {
    padding: 6px 12px;
    border: 0;
    border-radius: 999px;
    background: light-dark(#e0e0d6, #222c27);
    font: inherit;
    cursor: pointer;
  }
}
