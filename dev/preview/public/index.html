<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Niblick</title>
    <link rel="icon" href="data:," />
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
      * {
        scrollbar-width: none;
      }

      /*
       * On a phone, a covered screen or a hidden tab is not drawn but keeps its layout. In a browser,
       * React Navigation collapses the first and draws the second behind the selected tab.
       */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        content-visibility: hidden;
      }
      [style*='z-index: -1'] {
        visibility: hidden;
      }

      /* A multiline input grows with its text, as it does on a phone. */
      textarea {
        field-sizing: content;
      }

      /* react-native-web ignores thumbColor while a Switch is on, and paints the thumb teal. */
      div:has(+ input[role='switch']) {
        background-color: #faf8f3 !important;
      }

      /* Roboto is the first entry of react-native-web's system font stack that applies on Linux. */
      @font-face {
        font-family: Roboto;
        font-weight: 400;
        src: local('Inter Regular'), local('Inter'), local('Roboto');
      }
      @font-face {
        font-family: Roboto;
        font-weight: 600;
        src: local('Inter SemiBold'), local('Inter Semi Bold'), local('Roboto Medium');
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
