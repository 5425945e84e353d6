<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Teamwright</title>
    <link rel="icon" href="../../src/assets/logo.svg" />
  </head>
  <body>
    <main id="phone"></main>
    <aside id="dev-panel" aria-label="Development tools"></aside>
    <script type="module" src="./main.jsx"></script>
  </body>
</html>
