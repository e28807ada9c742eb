<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="description" content="Training, tracks and missions for search and rescue dog teams." />
    <meta name="color-scheme" content="light dark" />
    <title>Bringsel</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon.png" />
    <link rel="stylesheet" href="/fonts/inter.css" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
        overflow: clip;
      }
      textarea {
        field-sizing: content;
      }
      svg {
        flex-shrink: 0;
      }
    </style>
  </head>
  <body>
    <noscript>Bringsel needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
