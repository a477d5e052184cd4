<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #0c0d10;
        -webkit-font-smoothing: antialiased;
        text-rendering: geometricPrecision;
      }
      #root {
        display: flex;
      }
      #root:empty::before {
        content: 'Preparing the preview…';
        margin: auto;
        color: #a0a4ae;
      }
      /* Overrides the system font stack that react-native-web sets on every text element. */
      * {
        font-family: Inter, sans-serif !important;
        scrollbar-width: none;
      }
      /* As every native view, an icon does not shrink, and is drawn over its earlier positioned siblings. */
      svg {
        flex-shrink: 0;
        position: relative;
      }
      /* As on a phone, a covered screen keeps its layout. Its list would otherwise mount rows of height 0 without end. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* A gesture detector disables touch scrolling in a browser. That of a sound's page must keep it. */
      [style*='touch-action']:has([aria-label='Playback speed']) {
        touch-action: pan-y !important;
      }
      /* A phone shows the focus of a text field by its caret alone. */
      input,
      textarea {
        outline: none;
      }
      /* react-native-web ignores `thumbColor` while a switch is on. */
      div:has(+ input[role='switch']) {
        background-color: #fff !important;
      }
      /* A browser scrolls an `overflow: hidden` box to a focused field, which displaces a sheet that is sliding in. */
      [style*='overflow: hidden'] {
        overflow: clip !important;
      }
      /* The browser's drag and drop of an image would cancel a swipe that starts on it. */
      img {
        -webkit-user-drag: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
