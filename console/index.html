<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>Bogosa console</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/admin/styles.css" />
    <script defer src="/admin/main.js"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
