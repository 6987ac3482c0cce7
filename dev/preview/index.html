<!doctype html>
<html lang="sr">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Pozornik</title>
    <link rel="icon" href="../../backoffice/public/logo.svg" />
    <link rel="stylesheet" href="./fonts.css" />
    <link rel="stylesheet" href="./preview.css" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
