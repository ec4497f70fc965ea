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
        overflow: hidden;
      }
      #root {
        display: flex;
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
