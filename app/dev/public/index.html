<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tamiu preview</title>
    <style>
      html {
        height: 100%;
        overflow: hidden;
        background: #253030;
      }

      /* A phone's multiline input grows with its text. */
      textarea {
        field-sizing: content;
      }

      /* The transform makes this phone-wide column contain sheets and other fixed elements. */
      body {
        height: 100%;
        max-width: 430px;
        margin: 0 auto;
        overflow: clip;
        transform: translateZ(0);
      }

      #root {
        display: flex;
        height: 100%;
      }

      * {
        scrollbar-width: none;
      }

      /* A desktop browser reports no insets, so the element that measures them gets a phone's. */
      body > div[style*='safe-area-inset'] {
        padding: 47px 0 34px !important;
      }

      #notification-tray button {
        position: fixed;
        inset: 3px 8px auto;
        z-index: 1000000;
        height: 42px;
        padding: 0 14px;
        overflow: hidden;
        border: 0;
        border-radius: 14px;
        background: #253030;
        color: #f0f5f5;
        font: 12px/16px system-ui;
        text-align: left;
        text-overflow: ellipsis;
        white-space: nowrap;
      }

      #notification-tray strong {
        display: block;
      }

      .preview-input {
        padding: 14px;
        border: 1px solid #7d8c8c;
        border-radius: 14px;
        font: 15px system-ui;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
