<!doctype html>
<html lang="tr">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Meydan</title>
    <script type="module">
      import * as maplibregl from "/maplibre-gl.mjs"
      window.maplibregl = maplibregl
    </script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
