<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Barbershop Booking</title>
    <link rel="icon" href="/icon-192.png" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      /* A shop's page, as the server writes it, until the app has drawn its own. */
      #first-sight {
        position: fixed;
        inset: 0;
        z-index: 1;
        overflow: auto;
        padding: 72px max(20px, 50% - 300px) 20px;
        background: Canvas;
        font:
          16px/22px system-ui,
          sans-serif;
      }
      #first-sight header {
        height: 120px;
        border-radius: 16px;
        background: GrayText;
        opacity: 0.15;
      }
      #first-sight h1 {
        margin: 16px 0 0;
        font-size: 24px;
        line-height: 30px;
      }
      #first-sight ul {
        padding: 0;
      }
      #first-sight li {
        display: flex;
        justify-content: space-between;
        gap: 12px;
        padding: 16px 0;
      }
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
