<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="referrer" content="strict-origin" />
    <meta name="theme-color" content="#2563EB" />
    <link rel="icon" href="/icon.svg" />
    <title>Overshoulder</title>
  </head>
  <body>
    <div id="root"></div>
    <noscript>Overshoulder needs JavaScript.</noscript>
    <script type="module" src="/main.ts"></script>
  </body>
</html>
