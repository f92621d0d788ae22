<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: #00182a;
        /* Korean wraps between words, not between syllables. */
        word-break: keep-all;
      }
      #root {
        display: flex;
      }
      /* The server adds it for a video's link. It lies exactly where the app's player will. */
      #opening-video {
        position: fixed;
        inset: 0;
        z-index: 1;
        width: 100%;
        max-width: 480px;
        height: 100%;
        margin: auto;
        background: #0d0d0d;
        pointer-events: none;
      }
    </style>
  </head>
  <body>
    <noscript>Bogosa needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
