<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        color-scheme: light dark;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A phone has overlay scroll bars, and the app draws its own focus border on fields. */
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      /* On a phone, a covered screen keeps its layout. At zero height a list renders every row. */
      #root [style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* On a phone, icons do not shrink beside long text. */
      svg {
        flex-shrink: 0;
      }
      /* react-native-web colours the thumb of a switch that is on, whatever its thumbColor. */
      div:has(+ input[role='switch']) {
        background-color: white !important;
      }

      /* The phone frame. The transform also confines modals, which have a fixed position. */
      @media (min-width: 600px) {
        html {
          display: grid;
          place-items: center;
          background: light-dark(#d9dee7, #374151);
        }
        html > body {
          width: 390px;
          height: min(844px, 100vh - 32px);
          border-radius: 28px;
          box-shadow: 0 0 0 6px #0b0f19;
          transform: translateZ(0);
          overflow: clip;
          contain: paint;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
