<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sheaf</title>
    <link rel="icon" href="/vendor/icon.svg" />
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: clip;
      }
      #root {
        position: relative;
        display: flex;
        height: 100%;
        overflow: clip;
      }

      #splash {
        position: fixed;
        inset: 0;
        display: grid;
        place-content: center;
        justify-items: center;
        padding: 32px;
        color-scheme: light dark;
        background: Canvas;
        color: CanvasText;
        font:
          16px/24px system-ui,
          sans-serif;
        text-align: center;
      }
      #splash img {
        border-radius: 22px;
      }
      /* Phone inputs grow with their text and draw no outline, and scroll bars take no space. */
      textarea {
        field-sizing: content;
        resize: none;
      }
      input,
      textarea {
        outline: none;
      }
      * {
        scrollbar-width: none;
      }

      /* A browser scrolls a hidden overflow to reveal a focused input; a phone does not. */
      [style*="overflow: hidden"] {
        overflow: clip !important;
      }

      /* A covered screen keeps its layout, as on a phone. Without one, a list mounts every row. */
      [aria-hidden="true"][style*="display: none"] {
        display: flex !important;
      }

      /* With a mouse and room to spare, show the app at the size of a phone. */
      @media (pointer: fine) and (min-width: 1100px) {
        body {
          display: grid;
          place-items: center;
          background: #8884;
        }
        #root {
          width: 390px;
          height: min(844px, 100vh - 24px);
          border-radius: 44px;
          box-shadow: 0 20px 60px #0003;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="splash" role="status">
      <img src="/vendor/icon.svg" alt="" width="96" height="96" />
      <p id="splash-message">Starting Sheaf…</p>
    </div>
  </body>
</html>
