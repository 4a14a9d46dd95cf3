<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A covered screen or tab keeps its layout and is not drawn, which makes coming back to it cheap. */
      @supports (content-visibility: hidden) {
        [aria-hidden='true']:has([role='main']) {
          display: flex !important;
          content-visibility: hidden;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Barbershop Booking needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
