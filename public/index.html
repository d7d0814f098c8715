<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#FFFFFF" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#12161A" media="(prefers-color-scheme: dark)" />
    <title>Door Survey</title>
    <link rel="icon" href="/icon-192.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="manifest" href="/manifest.json" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
      /* Inside the control, where no list or frame cuts it off. This blue shows on paper and on ink. */
      :focus-visible {
        outline: 3px solid #2f7df6;
        outline-offset: -3px;
      }
    </style>
  </head>
  <body>
    <noscript>Door Survey needs JavaScript. / Door Survey benötigt JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
