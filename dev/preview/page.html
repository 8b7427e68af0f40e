<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Binocle</title>
    <link rel="icon" href="/logo.png" />
    <link rel="stylesheet" href="/page.css" />
  </head>
  <body>
    <div id="root">
      <div class="waiting">
        <img src="/logo.png" alt="Binocle" width="120" height="120" />
        <p id="status" role="status">Building the app. The first time takes a minute or two.</p>
      </div>
    </div>
    <script>
      // Added late, so that the page finishes loading while Metro is still at work.
      addEventListener('load', () => {
        const bundle = document.createElement('script');
        bundle.src = '{{bundleUrl}}';
        bundle.onerror = () => {
          document.getElementById('status').textContent =
            'The app could not be built. The terminal says why. Reload to try again.';
        };
        document.body.append(bundle);
      });
    </script>
  </body>
</html>
