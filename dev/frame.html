<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Aseel preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: grid;
        place-items: center;
        height: 100vh;
        margin: 0;
        background: #ddd5c5;
      }
      iframe {
        width: 390px;
        height: min(844px, 100vh - 48px);
        border: 10px solid #14201c;
        border-radius: 44px;
        background: #f7f3e9;
        box-shadow: 0 24px 60px rgb(20 32 28 / 30%);
      }
      @media (max-width: 480px) {
        iframe {
          width: 100vw;
          height: 100vh;
          border: 0;
          border-radius: 0;
        }
      }
    </style>
  </head>
  <body>
    <iframe title="Aseel"></iframe>
    <script>
      document.querySelector('iframe').src = `/app${location.search}`;
    </script>
  </body>
</html>
