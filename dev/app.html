<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Aseel</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: Amiri-Regular;
        src: url(/fonts/Amiri-Regular.ttf);
      }
      @font-face {
        font-family: Tajawal-Regular;
        src: url(/fonts/Tajawal-Regular.ttf);
      }
      @font-face {
        font-family: Tajawal-Medium;
        src: url(/fonts/Tajawal-Medium.ttf);
      }
      @font-face {
        font-family: Tajawal-Bold;
        src: url(/fonts/Tajawal-Bold.ttf);
      }
      @font-face {
        font-family: MaterialDesignIcons;
        src: url(/fonts/MaterialDesignIcons.ttf);
      }
      html,
      body,
      #root {
        display: flex;
        flex: 1;
        height: 100%;
        min-width: 0;
        margin: 0;
        overflow: hidden;
      }
      #root:empty::before {
        content: 'Loading Aseel…';
        margin: auto;
        font: 16px Tajawal-Regular;
        color: #586760;
      }
      * {
        scrollbar-width: none;
        font-synthesis: none;
      }
      input {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/index.bundle?platform=web&dev=true&lazy=false"></script>
  </body>
</html>
