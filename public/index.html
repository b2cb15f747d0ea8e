<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="referrer" content="no-referrer" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#f9fafb" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#111827" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icons/maskable-512.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      /* No bounce, pull to refresh or swipe back: each would carry the page from under the pen. */
      html,
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: #f9fafb;
      }
      #root {
        display: flex;
      }
      @media (prefers-color-scheme: dark) {
        html,
        body {
          background: #111827;
        }
      }
    </style>
  </head>
  <body>
    <noscript>
      The notebook needs JavaScript. You can <a href="/book/">read the book</a> without it.
    </noscript>
    <div id="root"></div>
  </body>
</html>
