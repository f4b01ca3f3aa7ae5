<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="dark" />
    <meta name="apple-mobile-web-app-status-bar-style" content="black" />
    <title>Event Sales</title>
    <link rel="icon" href="./icon.svg" />
    <link rel="apple-touch-icon" href="/icon-180.png" />
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <main id="root"></main>
    <noscript>Event Sales needs JavaScript.</noscript>
    <script type="module" src="./main.js"></script>
  </body>
</html>
