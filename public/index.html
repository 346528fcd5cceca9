<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#EAE6DB" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon_192.png" />
    <title>Andén</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        color-scheme: light dark;
      }
      body {
        overflow: hidden;
        background: light-dark(#eae6db, #1c1917);
      }
      /* The splash screen, which the app covers. */
      body::before {
        content: "é" / "";
        position: fixed;
        inset: 0;
        display: grid;
        place-content: center;
        font: 120px serif;
        color: light-dark(#9a543e, #c47a5d);
      }
      #root {
        display: flex;
      }
      #announcements {
        position: absolute;
        top: 0;
        width: 1px;
        height: 1px;
        overflow: hidden;
        clip-path: inset(50%);
        contain: strict;
        font-family: SourceSerif4-Regular;
      }
      :where(:focus-visible) {
        outline: 2px solid light-dark(#3b352b, #d6d3d1);
        outline-offset: -2px;
      }
      main:focus-visible {
        outline: none;
      }
      /* The router takes a covered screen out of the layout. Kept in, it comes back sooner, and a
         long list on it does not find every row to be of no height and try to draw them all. */
      #root [aria-hidden="true"][style*="display: none"] {
        display: flex !important;
        content-visibility: hidden;
        z-index: -1;
      }
      #root [data-pressable] {
        /* Each stacking context is one more layer to paint. */
        z-index: auto;
        touch-action: manipulation;
      }
      [data-pressable="true"] {
        cursor: pointer;
      }
      [data-pressable="true"]:active {
        opacity: 0.6;
      }
      .icon {
        flex-shrink: 0;
        /* No icon leaves its box, and each clip is more to paint. */
        overflow: visible;
      }
      [data-layer] {
        position: absolute;
        inset: 0;
        z-index: 1;
        display: flex;
        flex-direction: column;
        contain: strict;
      }
      [data-layer="hidden"] {
        z-index: 0;
        content-visibility: hidden;
      }
      /* Each keystroke paints a screenful of these, which is quicker without stacking contexts,
         scroll containers or the list's clip around each row. */
      #root [data-word-row] {
        position: static;
        z-index: auto;
      }
      #root [data-word-row] [dir] {
        overflow: clip;
      }
      div:has(> [data-word-row]) {
        contain: none !important;
      }
      /* When its text changes, a box of fixed size that is no flex item is laid out alone. */
      [role="searchbox"],
      [data-live-lines="1"] > span {
        contain: strict;
      }
      [data-live-lines="1"] > span {
        display: block;
        height: 1lh;
        overflow: clip;
        text-overflow: ellipsis;
      }
      #root [data-word-row] [data-live-lines="1"] {
        overflow: visible;
      }
      [data-below-fold] {
        content-visibility: auto;
        contain-intrinsic-height: auto 400px;
      }
      @supports not (content-visibility: hidden) {
        #root [aria-hidden="true"][style*="display: none"],
        [data-layer="hidden"] {
          visibility: hidden;
        }
      }
      @media (prefers-reduced-motion: no-preference) {
        [data-appear="fade"] {
          animation: fade 200ms;
        }
        [data-appear="spring"] {
          animation: spring 450ms cubic-bezier(0.3, 1.7, 0.5, 1);
        }
      }
      @keyframes fade {
        from {
          opacity: 0.3;
        }
      }
      @keyframes spring {
        from {
          scale: 0.92;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Andén needs JavaScript. Andén necesita JavaScript.</noscript>
    <div id="root"></div>
    <div id="announcements" role="log" aria-live="polite"></div>
    <script>
      // The first screen needs each of these, and the browser is slow to set them up. It may as well
      // do so while the app is still on its way.
      "a".localeCompare("b");
      (1).toLocaleString("en-GB");
      new Date().getHours();
      localStorage.key(0);
    </script>
  </body>
</html>
