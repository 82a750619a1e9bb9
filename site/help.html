<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; style-src 'self'; img-src 'self'"
    />
    <meta name="referrer" content="no-referrer" />
    <meta name="theme-color" content="#202124" />
    <title>Bendwise help</title>
    <link rel="icon" href="mark.svg" />
    <link rel="stylesheet" href="style.css" />
  </head>
  <body>
    <header>
      <img src="mark.svg" alt="" width="44" height="44" />
      <div><strong>Bendwise</strong><small>Curvy road finder</small></div>
    </header>
    <main>
      <h1>Help</h1>
      <p>
        Set up your route before you set off. Road signs and conditions always
        come before the app.
      </p>
      <h2>Planning</h2>
      <details>
        <summary>How do I plan a route?</summary>
        <p>
          Open Plan, choose a start, a distance and how twisty you like it, then
          tap Generate. Without a finish, the route loops back to the start.
          Planning needs a connection.
        </p>
      </details>
      <details>
        <summary>Why is my route longer or shorter than I asked?</summary>
        <p>
          Bendwise aims for within 15% of your distance. Where there are few
          roads, it shows the closest route it found and tells you so. Try
          another direction or start.
        </p>
      </details>
      <details>
        <summary>Are all speed bumps shown?</summary>
        <p>
          No. They come from OpenStreetMap volunteers, so the count is a
          minimum. Drive times are estimates too.
        </p>
      </details>
      <details>
        <summary>How do I get turn-by-turn directions?</summary>
        <p>
          Tap Navigate on any route. Your navigation app gets points along the
          route and finds its own way between them, so a long route comes in
          numbered legs.
        </p>
      </details>
      <h2>Library and sharing</h2>
      <details>
        <summary>How do I rename or delete a route?</summary>
        <p>
          Open it from your Library and tap the pencil or the bin. You can also
          swipe a route to the left to delete it. Undo brings it straight back.
        </p>
      </details>
      <details>
        <summary>How do I share a route without showing where I live?</summary>
        <p>
          Tap Share link and keep Hide where it starts selected. Everything
          within about 500 m (a third of a mile) of the start is left out of the
          link.
        </p>
      </details>
      <details>
        <summary>A link says it is damaged</summary>
        <p>
          Some apps cut long links short. Ask the sender to use Copy link and
          send it another way, such as email. If a link won’t open Bendwise,
          copy it and choose Paste link in your Library.
        </p>
      </details>
      <details>
        <summary>How do I import or export GPX?</summary>
        <p>
          With Pro, tap Import GPX in your Library, or open a GPX file with
          Bendwise from another app. Export GPX is on every route and drive.
        </p>
      </details>
      <h2>Recording</h2>
      <details>
        <summary>Does recording continue with the screen locked?</summary>
        <p>
          Yes, and while another app is in front. Allow precise location. If
          your phone stops recordings, also allow location all the time and turn
          off battery optimisation for Bendwise.
        </p>
      </details>
      <details>
        <summary>What if the app closes during a drive?</summary>
        <p>
          Your drive is saved as you go. Open Bendwise again and choose Resume
          or Finish.
        </p>
      </details>
      <h2>Pro and your data</h2>
      <details>
        <summary>What is free?</summary>
        <p>
          Three planned routes a day, 10 saved routes, two hours of recording
          per drive, 20 memories, one road from each Road Book pack, and
          sharing.
        </p>
      </details>
      <details>
        <summary>What happens when Pro ends?</summary>
        <p>
          Everything you saved stays. The free limits apply only to what you add
          next. On a new phone, open Pro and tap Restore purchase.
        </p>
      </details>
      <details>
        <summary>Bendwise can’t read my history</summary>
        <p>
          Your history is encrypted with a key that your phone keeps. If the key
          is lost, for example after moving to a new phone, nobody can read it,
          and Bendwise offers a fresh start. Before you change phones, share
          your routes as links, or export routes and drives as GPX.
        </p>
      </details>
    </main>
    <footer>
      <a href="help.html">Help</a>
      <a href="privacy.html">Privacy</a>
    </footer>
  </body>
</html>
