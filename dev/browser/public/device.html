<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Wildland Fire (development)</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/device.css" />
  </head>
  <body>
    <iframe title="App" allow="camera; clipboard-write"></iframe>
    <aside id="dev-panel"><p>Building the app. The first start takes a minute or two.</p></aside>
    <script>
      document.querySelector('iframe').src = `${location.origin}/${location.hash.slice(2)}`;
    </script>
  </body>
</html>
