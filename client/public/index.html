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
      /* Otherwise a change of tab passes a new value down to every element of both screens. */
      [role='main'] {
        pointer-events: auto;
      }
      /* As on a phone. It also spares the browser a search for the caret's place at every tap. */
      button,
      [role='checkbox'],
      [role='radio'],
      [role='switch'],
      [role='tab'] {
        -webkit-user-select: none;
        user-select: none;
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
