<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" content="#F7CA21" />
    <title>%APP_NAME%</title>
    <link rel="icon" href="./assets/art/scooter-yellow.webp" />
    <script type="module" src="./index.ts"></script>
  </head>
  <body>
    <noscript>%APP_NAME% needs JavaScript. %APP_NAME% için JavaScript gerekir.</noscript>
    <div id="root"></div>
  </body>
</html>
