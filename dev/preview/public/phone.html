<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Niblick</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: grid;
        place-items: center;
        height: 100vh;
        margin: 0;
        background: #d9d6cb;
      }
      iframe {
        width: min(390px, 100vw);
        height: min(844px, 100vh);
        border: 0;
        border-radius: 16px;
      }
    </style>
  </head>
  <body>
    <iframe title="Niblick at the size of a phone" src="/"></iframe>
  </body>
</html>
