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

/* As on a phone, text shrinks below its longest word and a drag does not select it. */
:where([dir='auto']:not(input)) {
  min-width: 0;
  user-select: none;
}

/* The browser's focus ring would cover a field's error border. */
input:focus {
  outline-offset: 2px;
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
    top: 0;
    left: calc(100% + 24px);
    display: block;
    width: 320px;
    max-height: 100%;
    overflow-y: auto;
    border-radius: 20px;
    background: light-dark(#fff, #121815);
    font:
      13px/18px Figtree-Regular,
      sans-serif;
  }

  #panel :is(header, summary) {
    padding: 12px 16px;
  }

  #panel :is(h2, p) {
    width: 100%;
    margin: 0;
  }

  #panel h2 {
    font:
      17px/26px Figtree-SemiBold,
      sans-serif;
  }

  #panel :is(p, summary span) {
    color: light-dark(#4e544d, #a7b3ae);
    font-family: Figtree-Regular, sans-serif;
  }

  #panel summary {
    border-top: 1px solid light-dark(#e3e3d9, #26312c);
    font-family: Figtree-SemiBold, sans-serif;
    cursor: pointer;
  }

  #panel summary span {
    float: right;
  }

  #panel details > div {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
    padding: 0 16px 16px;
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
