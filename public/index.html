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
      }
      :focus-visible {
        outline: 2px solid light-dark(#3b352b, #d6d3d1);
        outline-offset: -2px;
      }
      main:focus-visible {
        outline: none;
      }
      /* A covered screen is taken out of the layout, where a long list would find every row to be of
         no height and try to draw them all. */
      [aria-hidden="true"][style*="display: none"]:has([data-measured]) {
        display: flex !important;
        visibility: hidden;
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
  </body>
</html>
