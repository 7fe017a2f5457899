<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Hundredfold</title>
    <script>
      // Expo adds the phone's entry to this page, and that cannot run in a browser.
      stop();
      location.replace('/preview.html' + location.search);
    </script>
  </head>
  <body></body>
</html>
