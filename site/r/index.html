<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; style-src 'self'; img-src 'self'; script-src 'unsafe-inline'"
    />
    <meta name="referrer" content="no-referrer" />
    <meta name="theme-color" content="#202124" />
    <meta property="og:title" content="A route for you on Bendwise" />
    <meta
      property="og:description"
      content="Open it to see the map and save it to your Library."
    />
    <title>A route for you on Bendwise</title>
    <link rel="icon" href="../mark.svg" />
    <link rel="stylesheet" href="../style.css" />
  </head>
  <body>
    <header>
      <img src="../mark.svg" alt="" width="44" height="44" />
      <div><strong>Bendwise</strong><small>Curvy road finder</small></div>
    </header>
    <main class="landing">
      <section id="route" hidden>
        <svg
          class="illustration"
          viewBox="0 0 340 190"
          fill="none"
          stroke-width="7"
          stroke-linecap="round"
          aria-hidden="true"
        >
          <path
            stroke="#202124"
            stroke-width="14"
            d="M44 152h112c36 0 36-38 0-38h-36c-36 0-36-38 0-38h70c34 0 22 52 52 52s10-90 54-90"
          />
          <path stroke="#8AB4F8" d="M44 152h112" />
          <path
            stroke="#FDD663"
            d="M156 114h-36M120 76h70M242 128c30 0 10-90 54-90"
          />
          <path stroke="#FCAD70" d="M190 76c34 0 22 52 52 52" />
          <path
            stroke="#F4736B"
            d="M156 152c36 0 36-38 0-38M120 114c-36 0-36-38 0-38"
          />
          <circle
            cx="44"
            cy="152"
            r="10"
            fill="#81C995"
            stroke="#202124"
            stroke-width="4"
          />
          <circle
            cx="296"
            cy="38"
            r="10"
            fill="#F28B82"
            stroke="#202124"
            stroke-width="4"
          />
        </svg>
        <h1>A route for you</h1>
        <p>
          Open it in Bendwise to see the map, distance and drive time. It’s
          free, with no account.
        </p>
        <a id="save" class="button">Save in Bendwise</a>
        <p class="note">
          Nothing happens? Install Bendwise and tap the link again, or copy this
          page’s address and choose Paste link in your Library.
        </p>
        <p class="note">
          The route travels inside the link. Nothing is uploaded.
        </p>
      </section>
      <section id="damaged" hidden>
        <h1>This link is damaged</h1>
        <p>
          The part that holds the route is missing or was changed. Ask the
          sender to share it again.
        </p>
      </section>
      <noscript>
        <h1>A route for you</h1>
        <p>
          Copy this page’s address, open Bendwise and choose Paste link in your
          Library.
        </p>
      </noscript>
    </main>
    <footer>
      <a href="../help.html">Help</a>
      <a href="../privacy.html">Privacy</a>
    </footer>
    <script>
      // The app decodes and verifies the payload; this page only passes it on.
      function renderLink() {
        const payload = location.hash.match(/^#([\w-]+)/)?.[1];
        document.getElementById('route').hidden = !payload;
        document.getElementById('damaged').hidden = Boolean(payload);
        document.getElementById('save').href = `bendwise://r#${payload ?? ''}`;
      }
      addEventListener('hashchange', renderLink);
      renderLink();
    </script>
  </body>
</html>
