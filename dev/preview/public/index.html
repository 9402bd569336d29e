<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sotto</title>
    <link rel="icon" href="data:," />
    <style>
      html {
        color-scheme: dark;
      }
      body {
        display: grid;
        place-items: center;
        height: 100dvh;
        margin: 0;
        overflow: hidden;
        background: #1b1b26;
      }
      #root {
        display: flex;
        width: 100vw;
        height: 100dvh;
        overflow: hidden;
        background: #080912;
      }
      @media (min-width: 500px) {
        #root {
          width: 390px;
          max-height: 844px;
        }
      }
      * {
        scrollbar-width: none;
      }
      /* A covered screen keeps its layout on a phone. Without one, a list would measure its rows as 0 high and mount them all. */
      #root [style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* Phones mirror neither of these. */
      [role='slider'],
      svg {
        direction: ltr;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/preview/entry.bundle?platform=web&dev=false"></script>
  </body>
</html>
