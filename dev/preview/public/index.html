<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Laurel</title>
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
      /* A phone draws no focus ring around a text field. */
      input,
      textarea {
        outline: none;
      }
      /* The safe area is measured from an element padded by env(), which is 0 on a desktop. */
      body > div[style*="safe-area-inset"] {
        padding-top: 47px !important;
        padding-bottom: 34px !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
