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
    <aside>
      <header>
        <h1>Wildland Fire</h1>
        <p>Day 3 of a fictional fire, on synthetic terrain.</p>
      </header>
      <div id="dev-panel"></div>
    </aside>
    <figure>
      <figcaption>Building the app. The first start takes a minute or two.</figcaption>
      <iframe title="App" allow="camera; clipboard-write"></iframe>
    </figure>
    <script>
      const frame = document.querySelector('iframe');
      frame.dataset.device = new URLSearchParams(location.search).get('device') ?? 'division';
      frame.src = `${location.origin}/${location.hash.slice(2)}`;
    </script>
  </body>
</html>
