<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Hundredfold</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
    <script src="/preview.js" defer></script>
  </head>
  <body>
    <template id="app">
      <div id="root"><p>Building the app…</p></div>
      <script src="/dev/index.bundle?platform=web&dev=true&lazy=true"></script>
    </template>
    <template id="frame">
      <main>
        <nav aria-label="Device">
          <label><input type="radio" name="size" checked /> Phone</label>
          <label><input type="radio" name="size" id="tablet" /> Tablet</label>
          <label><input type="checkbox" id="turned" /> Turn</label>
        </nav>
        <iframe title="Hundredfold" allow="autoplay; microphone"></iframe>
      </main>
    </template>
  </body>
</html>
