<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Wildland Fire (development)</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A spinner, until the app has rendered. */
      #root:empty::before {
        content: '';
        width: 32px;
        height: 32px;
        margin: auto;
        border: 4px solid #e1ede5;
        border-top-color: #1f4d3a;
        border-radius: 50%;
        animation: spin 1s linear infinite;
      }
      @keyframes spin {
        to {
          rotate: 1turn;
        }
      }
    </style>
    <script>
      // The app runs in a frame of device.html, which can show before Metro has built the bundle.
      if (window === parent)
        location.replace(`/device.html#${location.href.slice(location.origin.length)}`);
    </script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
